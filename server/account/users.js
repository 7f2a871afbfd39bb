import { LIMITS } from '@mastline/core'

import { ApiError } from '../http/errors.js'
import { forgetAuthor } from '../records/statements.js'
import { refuseIfLastAdmin } from '../stations/members.js'
import { announceProfileChange } from '../stations/stations.js'

const USER = 'id, email, display_name AS "displayName", created_at AS "createdAt"'

export async function findUser(db, userId) {
  const user = await db.row(`SELECT ${USER} FROM users WHERE id = $1`, [userId])
  if (!user) throw new ApiError('signed_out')
  return user
}

export const findOrCreateUser = (db, email) =>
  db.row(
    `INSERT INTO users (email, display_name) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING ${USER}`,
    [email, email.split('@')[0].slice(0, LIMITS.nameLength)]
  )

/** Locks every station that shows this user's name, always in one order so that two users cannot deadlock. */
async function announceToStations(tx, userId) {
  const memberships = await tx.rows('SELECT station_id FROM memberships WHERE user_id = $1 ORDER BY station_id', [
    userId
  ])
  const stationIds = memberships.map((membership) => membership.station_id)
  for (const stationId of stationIds) await announceProfileChange(tx, stationId)
  return stationIds
}

export const renameUser = (db, userId, displayName) =>
  db.transaction(async (tx) => {
    await announceToStations(tx, userId)
    return tx.row(`UPDATE users SET display_name = $2 WHERE id = $1 RETURNING ${USER}`, [userId, displayName])
  })

export const deleteUser = (db, userId) =>
  db.transaction(async (tx) => {
    for (const stationId of await announceToStations(tx, userId)) {
      await refuseIfLastAdmin(tx, stationId, userId)
      await forgetAuthor(tx, stationId, userId)
    }
    await tx.rows('DELETE FROM users WHERE id = $1', [userId])
  })
