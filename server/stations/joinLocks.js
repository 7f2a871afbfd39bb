import { LIMITS } from '@mastline/core'

import { DAY_MS, HOUR_MS, limitFullUntil, raiseCounter, restartWindow } from '../database/counters.js'
import { ApiError } from '../http/errors.js'

/** Accounts are free, so failures are also counted for the station as a whole. */
export const stationJoinLimit = (code) => ({ key: `join-failures:${code}`, max: 30, windowMs: HOUR_MS })

const ownFailures = (tx, code, userId) =>
  tx.row(
    'SELECT failures, expires_at FROM join_failures WHERE join_code = $1 AND user_id = $2 AND expires_at > now()',
    [code, userId]
  )

// `lockedForMs` lets a phone whose clock is wrong still count down correctly.
const locked = (lockedUntil, message) =>
  new ApiError('join_locked', { message, beside: { lockedUntil, lockedForMs: lockedUntil - Date.now() } })

export async function refuseIfLocked(tx, code, userId) {
  const pausedUntil = await limitFullUntil(tx, stationJoinLimit(code))
  if (pausedUntil)
    throw locked(pausedUntil, 'Joining this station is paused for an hour, or until its passcode changes.')
  const own = await ownFailures(tx, code, userId)
  if (own?.failures >= LIMITS.join.tries) throw locked(own.expires_at)
}

export async function recordFailure(tx, code, userId) {
  const failures = ((await ownFailures(tx, code, userId))?.failures ?? 0) + 1
  await tx.rows(
    `INSERT INTO join_failures VALUES ($1, $2, $3, now() + $4 * interval '1 millisecond')
     ON CONFLICT (join_code, user_id) DO UPDATE SET failures = excluded.failures, expires_at = excluded.expires_at`,
    [code, userId, failures, failures >= LIMITS.join.tries ? LIMITS.join.lockMs : DAY_MS]
  )

  const limit = stationJoinLimit(code)
  const { count } = await raiseCounter(tx, limit.key, limit.windowMs)
  if (count === limit.max) await restartWindow(tx, limit)
}

export const forgetFailures = (tx, code, userId) =>
  tx.rows('DELETE FROM join_failures WHERE join_code = $1 AND user_id = $2', [code, userId])
