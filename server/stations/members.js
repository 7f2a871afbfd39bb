import { canManageStation, isLastAdmin } from '@mastline/core'

import { requireAdmin } from './membership.js'
import { announceProfileChange } from './stations.js'
import { ApiError } from '../http/errors.js'

export const listMembers = (db, stationId) =>
  db.rows(
    `SELECT memberships.id, station_id AS "stationId", user_id AS "userId", role, joined_at AS "joinedAt",
       email, display_name AS "displayName"
     FROM memberships JOIN users ON users.id = user_id
     WHERE station_id = $1 AND NOT ended ORDER BY joined_at`,
    [stationId]
  )

export async function refuseIfLastAdmin(tx, stationId, userId) {
  if (!isLastAdmin(await listMembers(tx, stationId), userId)) return
  const { name } = await tx.row('SELECT name FROM stations WHERE id = $1', [stationId])
  throw new ApiError('last_admin', { message: `${name} would have no admin. Make another member an admin first.` })
}

async function lockMembership(tx, stationId, membershipId) {
  await announceProfileChange(tx, stationId)
  const membership = (await listMembers(tx, stationId)).find(({ id }) => id === membershipId)
  if (!membership) throw new ApiError('not_found', { message: 'That person is no longer a member.' })
  return membership
}

export const changeRole = (db, { stationId }, membershipId, role) =>
  db.transaction(async (tx) => {
    const membership = await lockMembership(tx, stationId, membershipId)
    if (!canManageStation(role)) await refuseIfLastAdmin(tx, stationId, membership.userId)
    await tx.rows('UPDATE memberships SET role = $2 WHERE id = $1', [membershipId, role])
    return { ...membership, role }
  })

/** Leaving, or being removed by an admin. Only the latter bars the present passcode. */
export const endMembership = (db, member, membershipId) =>
  db.transaction(async (tx) => {
    const { userId } = await lockMembership(tx, member.stationId, membershipId)
    const isRemoval = userId !== member.userId
    if (isRemoval) await requireAdmin({ member })
    await refuseIfLastAdmin(tx, member.stationId, userId)
    await tx.rows(
      `UPDATE memberships SET ended = true,
         barred_passcode_version = (SELECT passcode_version FROM stations WHERE stations.id = station_id AND $2)
       WHERE id = $1`,
      [membershipId, isRemoval]
    )
  })
