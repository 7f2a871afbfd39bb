import { composeMessage } from '@mastline/core'

import { claimMessage, releaseClaim } from './claims.js'
import { findUser } from '../account/users.js'
import { ApiError, invalidField } from '../http/errors.js'
import { findRecords } from '../records/read.js'
import { findStation } from '../stations/stations.js'

async function compose(db, message, station, sender) {
  // Tombstones serve too: a queued message is sent even if its site was deleted meanwhile.
  const [site] = await findRecords(db, station.id, 'sites', [message.siteId])
  if (!site) throw invalidField('siteId', 'That site is not in this station')
  const [unit] = await findRecords(db, station.id, 'units', [message.unitId])

  const fixAgeMs = message.fixAgeMs ?? Date.now() - message.waitedMs - Date.parse(message.fixedAt)
  const context = { site, unit, senderName: sender.displayName, declinationDeg: station.magneticDeclinationDeg }
  return composeMessage({ ...message, fixAgeMs }, context)
}

function smtpFailure(cause) {
  const isFinal = cause.rejectedErrors?.every(({ responseCode }) => responseCode >= 500)
  if (!isFinal) return new ApiError('mail_failed', { cause })
  return new ApiError('recipients_rejected', { message: `The mail server refused ${cause.rejected.join(', ')}.` })
}

export async function sendMessage({ db, mailer, settings, log }, userId, message) {
  const station = await findStation(db, { stationId: message.stationId, userId })
  const sender = await findUser(db, userId)
  const { subject, body } = await compose(db, message, station, sender)

  const claim = { id: message.id, userId, station, dailyMessages: settings.dailyMessages }
  const earlierReceipt = await claimMessage(db, claim)
  if (earlierReceipt) return earlierReceipt

  const { rejected } = await mailer
    .send({
      to: message.toEmails,
      replyTo: { name: sender.displayName, address: sender.email },
      messageId: `<${message.id}@${settings.publicUrl.hostname}>`,
      subject,
      text: body
    })
    .catch(async (cause) => {
      await releaseClaim(db, claim)
      throw smtpFailure(cause)
    })

  const receipt = { status: 'sent', subject, body, rejected }
  // The mail has gone. Answering with an error now would only have the phone send it again.
  await releaseClaim(db, claim, receipt).catch((err) => log.error({ err }, 'could not record a sent message'))
  return receipt
}
