export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Adds one. A count lasts `windowMs` from its first raise, then starts again. */
export const raiseCounter = (db, key, windowMs) =>
  db.row(
    `INSERT INTO counters AS old VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key) DO UPDATE SET
       count = CASE WHEN old.expires_at > now() THEN old.count + 1 ELSE 1 END,
       expires_at = CASE WHEN old.expires_at > now() THEN old.expires_at ELSE excluded.expires_at END
     RETURNING count, expires_at AS "expiresAt"`,
    [key, windowMs]
  )

/** Raises each limit's counter in turn, and returns the first `{ key, max, windowMs }` that is thereby passed. */
export async function firstLimitPassed(db, limits) {
  for (const limit of limits) {
    const { count } = await raiseCounter(db, limit.key, limit.windowMs)
    if (count > limit.max) return limit
  }
  return null
}

/** When a used-up limit frees again, or undefined while it has room. */
export async function limitFullUntil(db, { key, max }) {
  const full = await db.row('SELECT expires_at FROM counters WHERE key = $1 AND count >= $2 AND expires_at > now()', [
    key,
    max
  ])
  return full?.expires_at
}

export const restartWindow = (db, { key, windowMs }) =>
  db.rows(`UPDATE counters SET expires_at = now() + $2 * interval '1 millisecond' WHERE key = $1`, [key, windowMs])

export const clearCounter = (db, { key }) => db.rows('DELETE FROM counters WHERE key = $1', [key])
