import { LIMITS } from './limits.js'

/** Who hears about a shot to this site: its own list, or else the station's defaults. */
export function recipientsFor(site, stationRecipients) {
  if (site.recipientEmails.length > 0) return site.recipientEmails
  return stationRecipients.filter(({ isDefault }) => isDefault).map(({ email }) => email)
}

/** The site with one address corrected, or removed when there is no `replacement`. */
export function withAddressReplaced(site, address, replacement) {
  const emails = site.recipientEmails.map((email) => (email === address ? replacement : email))
  return { ...site, recipientEmails: [...new Set(emails.filter(Boolean))] }
}

/** Why a station cannot hold this many records of a kind, or null when it can. */
export function limitProblem(kind, { total, defaults = 0 }) {
  if (total > LIMITS.perStation[kind]) return `A station holds at most ${LIMITS.perStation[kind]} ${kind}.`
  if (defaults > LIMITS.addresses) return `A station has at most ${LIMITS.addresses} default recipients.`
  return null
}
