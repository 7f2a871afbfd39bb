import { hash, randomBytes } from 'node:crypto'

import { ApiError } from '../http/errors.js'

const LIFETIME = `interval '180 days'`

const hashOf = (token) => hash('sha256', token, 'buffer')

function tokenHashOf(request) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
  if (!token) throw new ApiError('signed_out')
  return hashOf(token)
}

/** The live session for the token hash in $1. It is renewed at most once a day, so that reads stay reads. */
export const LIVE_SESSION = `
  SELECT user_id AS "userId", expires_at < now() + ${LIFETIME} - interval '1 day' AS "isDueRenewal"
  FROM sessions WHERE token_hash = $1 AND expires_at > now()`

/** Runs a query built on LIVE_SESSION, sets `request.user`, and returns its row. */
export async function authenticate(db, request, query, ...values) {
  const tokenHash = tokenHashOf(request)
  const session = await db.row(query, [tokenHash, ...values])
  if (!session) throw new ApiError('signed_out')
  if (session.isDueRenewal) {
    await db.rows(`UPDATE sessions SET expires_at = now() + ${LIFETIME} WHERE token_hash = $1`, [tokenHash])
  }
  request.user = { id: session.userId }
  return session
}

export const requireUser = (db) => async (request) => {
  await authenticate(db, request, LIVE_SESSION)
}

export async function openSession(db, user) {
  const token = randomBytes(32).toString('base64url')
  await db.rows(`INSERT INTO sessions VALUES ($1, $2, now() + ${LIFETIME})`, [hashOf(token), user.id])
  return { token, user }
}

export const closeSession = (db, request) =>
  db.rows('DELETE FROM sessions WHERE token_hash = $1', [tokenHashOf(request)])
