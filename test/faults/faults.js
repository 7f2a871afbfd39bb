import { LINK_FAULTS } from './phone.js'

const DAY_MS = 86_400_000

/** Each way to harm a run, by name. One that cannot be done just now returns false. */
export const FAULTS = {
  ...Object.fromEntries(
    Object.entries(LINK_FAULTS).map(([name, fault]) => [name, ({ phone }) => phone.linkFaults.push(fault)])
  ),

  'dropped receipts for a sent message': ({ phone }) => !phone.losesNextReceipt && (phone.losesNextReceipt = true),
  'phones restarted mid-write': ({ phone }) => !phone.isDoomed && (phone.isDoomed = true),
  'skewed clocks': ({ phone, dice }) => (phone.clockSkewMs = dice.below(4 * DAY_MS) - 2 * DAY_MS),
  'killed servers': ({ cluster, dice }) => !cluster.isRestarting() && cluster.killServer(dice.below(2)),
  'cuts of every database connection': ({ cluster }) => cluster.cutDatabase(),
  'SMTP links dropped as a message was accepted': ({ cluster }) => cluster.dropNextAcceptance(),

  'SMTP outages'({ cluster: { mail }, dice }) {
    if (mail.isFailing) return false
    mail.isFailing = true
    setTimeout(() => (mail.isFailing = false), dice.oneOf([100, 300, 3000]))
  }
}
