import { DAY_MS, firstLimitPassed } from '../database/counters.js'
import { ApiError } from '../http/errors.js'

const CLAIM_END = `now() + interval '30 seconds'`
const NEW_STATION_MS = 7 * DAY_MS

function quotasFor(dailyMessages, userId, station) {
  const quotas = [
    { key: `messages:user:${userId}`, max: dailyMessages.perUser, whose: 'You have' },
    { key: `messages:station:${station.id}`, max: dailyMessages.perStation, whose: 'This station has' }
  ]
  // Anyone can create stations, so the new ones share a quota that leaves the established ones alone.
  if (Date.now() - station.createdAt < NEW_STATION_MS) {
    quotas.push({
      key: 'messages:new-stations',
      max: dailyMessages.forNewStations,
      whose: 'New stations on this server have'
    })
  }
  return quotas.map((quota) => ({ ...quota, windowMs: DAY_MS }))
}

/** Takes the sole right to send a message. Returns its receipt instead when it has been sent already. */
export const claimMessage = (db, { id, userId, station, dailyMessages }) =>
  db.transaction(async (tx) => {
    const key = [userId, id]
    const isNew = await tx.row(
      `INSERT INTO messages VALUES ($1, $2, ${CLAIM_END}) ON CONFLICT DO NOTHING RETURNING id`,
      key
    )
    if (isNew) {
      const quota = await firstLimitPassed(tx, quotasFor(dailyMessages, userId, station))
      if (!quota) return null
      const message = `${quota.whose} reached the daily limit of ${quota.max} messages. Call the site instead.`
      throw new ApiError('quota_exceeded', { message })
    }

    const { receipt, isClaimed } = await tx.row(
      'SELECT receipt, claimed_until > now() AS "isClaimed" FROM messages WHERE user_id = $1 AND id = $2 FOR UPDATE',
      key
    )
    if (receipt) return receipt
    if (isClaimed) throw new ApiError('message_in_flight')
    await tx.rows(`UPDATE messages SET claimed_until = ${CLAIM_END} WHERE user_id = $1 AND id = $2`, key)
    return null
  })

/** Ends a claim, with the receipt when SMTP accepted the message. */
export const releaseClaim = (db, { id, userId }, receipt = null) =>
  db.rows(
    `UPDATE messages SET claimed_until = '-infinity', receipt = coalesce(receipt, $3) WHERE user_id = $1 AND id = $2`,
    [userId, id, receipt]
  )
