import { isDeepStrictEqual } from 'node:util'

import { SITE_FIELDS } from './operations.js'

const AUDITED_FIELDS = { sites: Object.keys(SITE_FIELDS), units: ['name'], shots: ['note'] }

const comparable = (records) =>
  records.map(({ stationId, ...record }) => record).sort((a, b) => a.id.localeCompare(b.id))

/** What the phones' users were told, and what can therefore be true at the end. */
export function createLedger() {
  const allowedValues = new Map()
  const exposedSends = new Map()

  return {
    allowedValues,
    exposedSends,
    tried: (fact, value) => allowedValues.set(fact, [...(allowedValues.get(fact) ?? [undefined]), value]),
    confirmed: (fact, value) => allowedValues.set(fact, [value]),

    /** A process died, or a link dropped, while the server was sending this message. */
    exposed: (messageId) => exposedSends.set(messageId, (exposedSends.get(messageId) ?? 0) + 1)
  }
}

export const factsOf = (kind, records) =>
  records.flatMap((record) => AUDITED_FIELDS[kind].map((field) => [`${kind}/${record.id}/${field}`, record[field]]))

/** Holds the server, the mail and every phone's copy against the ledger. */
export async function audit({ ledger, crews, mails }) {
  const problems = []
  const found = new Map()

  for (const { member, phone } of crews) {
    const { stations, outbox } = await phone.app
    const sync = stations.get(member.station.id)
    const copy = { ...(await sync.readSetup()), shots: await sync.readShots() }
    for (const kind of Object.keys(AUDITED_FIELDS)) {
      const stored = await member.list(kind)
      for (const [fact, value] of factsOf(kind, stored)) found.set(fact, value)
      if (!isDeepStrictEqual(comparable(copy[kind]), comparable(stored)))
        problems.push(`The ${kind} on ${member.account.user.email}'s phone differ from the server's`)
    }
    for (const { id, type, status } of outbox.list())
      if (type === 'message' && status === 'failed') found.set(`messages/${id}`, 'settled')
  }
  const failedMessages = [...found.keys()].filter((fact) => fact.startsWith('messages/')).length

  const deliveries = new Map()
  for (const { messageId } of mails.filter(({ subject }) => subject.includes('Reciprocal'))) {
    const [, id] = messageId.match(/<(.+)@/)
    deliveries.set(id, (deliveries.get(id) ?? 0) + 1)
    found.set(`messages/${id}`, 'settled')
  }
  let duplicateMails = 0
  for (const [id, count] of deliveries) {
    duplicateMails += count - 1
    if (count - 1 > (ledger.exposedSends.get(id) ?? 0))
      problems.push(`Message ${id} was mailed ${count} times, with no crash to explain it`)
  }

  for (const fact of new Set([...found.keys(), ...ledger.allowedValues.keys()])) {
    const allowed = ledger.allowedValues.get(fact) ?? [undefined]
    if (!allowed.includes(found.get(fact)))
      problems.push(`${fact} is ${found.get(fact)}, and should be ${allowed.map(String).join(' or ')}`)
  }
  return { problems, deliveredMessages: deliveries.size, failedMessages, duplicateMails }
}
