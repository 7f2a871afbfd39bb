import { composeMessage, messageSchema } from '@mastline/core'

import { membershipIn, refusal } from './routing.js'

export function messageHandlers(route, state, mail) {
  const receipts = new Map()

  function send(message, user) {
    const { station } = membershipIn(state, message.stationId, user)
    const { subject, body } = composeMessage(message, {
      site: station.rows.sites.get(message.siteId).record,
      unit: station.rows.units.get(message.unitId)?.record,
      senderName: user.displayName,
      declinationDeg: station.profile.magneticDeclinationDeg
    })
    const to = message.toEmails.filter((email) => !mail.refusedAddresses.has(email))
    if (mail.isFailing) throw refusal('mail_failed')
    if (to.length === 0) throw refusal('recipients_rejected')

    mail.mails.push({ to, subject, text: body, replyTo: user.email })
    const rejected = message.toEmails.filter((email) => !to.includes(email))
    return receipts.set(message.id, { status: 'sent', subject, body, rejected }).get(message.id)
  }

  return [
    route('POST /messages', { schema: messageSchema }, ({ user, body }) => receipts.get(body.id) ?? send(body, user))
  ]
}
