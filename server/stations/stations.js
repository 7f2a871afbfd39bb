import { randomInt } from 'node:crypto'

import argon2 from '@node-rs/argon2'

import { canManageStation, makeJoinCode } from '@mastline/core'

import { stationJoinLimit } from './joinLocks.js'
import { clearCounter, DAY_MS, firstLimitPassed } from '../database/counters.js'
import { ApiError } from '../http/errors.js'
import { writeRecords } from '../records/statements.js'

const STATIONS_OF_USER = `
  SELECT stations.id, name, role, join_code AS "joinCode", passcode_version AS "passcodeVersion",
    magnetic_declination_deg AS "magneticDeclinationDeg", memberships.id AS "membershipId",
    created_by AS "createdBy", created_at AS "createdAt", updated_at AS "updatedAt"
  FROM memberships JOIN stations ON stations.id = station_id
  WHERE user_id = $1 AND NOT ended`

const asSeenByMember = ({ joinCode, ...station }) =>
  canManageStation(station.role) ? { ...station, joinCode } : station

export const listStations = async (db, userId) =>
  (await db.rows(`${STATIONS_OF_USER} ORDER BY name`, [userId])).map(asSeenByMember)

export async function findStation(db, { stationId, userId }) {
  const station = await db.row(`${STATIONS_OF_USER} AND station_id = $2`, [userId, stationId])
  if (!station) throw new ApiError('not_a_member')
  return asSeenByMember(station)
}

/** Has the feed send the station and its people again. It also takes the station's lock. */
export const announceProfileChange = (tx, stationId) =>
  tx.rows(
    `UPDATE stations
     SET last_change = last_change + 1, profile_change = last_change + 1, updated_at = later_than(updated_at)
     WHERE id = $1`,
    [stationId]
  )

/** False when a station with this id exists already. */
async function insertStation(tx, { stationId, userId }, name, passcodeHash) {
  // A clash of join codes inserts nothing either, and goes round again.
  while (!(await tx.row('SELECT 1 FROM stations WHERE id = $1', [stationId]))) {
    const inserted = await tx.row(
      `INSERT INTO stations (id, name, join_code, passcode_hash, created_by) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING RETURNING id`,
      [stationId, name, makeJoinCode(randomInt), passcodeHash, userId]
    )
    if (inserted) return true
  }
  return false
}

export async function createStation(db, userId, { id, name, passcode, recipients }) {
  if (await firstLimitPassed(db, [{ key: `new-stations:${userId}`, max: 100, windowMs: DAY_MS }])) {
    throw new ApiError('too_many_requests', { message: 'Too many stations were created today.' })
  }
  const member = { stationId: id, userId }
  const passcodeHash = await argon2.hash(passcode)

  await db.transaction(async (tx) => {
    if (!(await insertStation(tx, member, name, passcodeHash))) return
    await tx.rows(`INSERT INTO memberships (station_id, user_id, role) VALUES ($1, $2, 'admin')`, [id, userId])
    const defaults = recipients.map((recipient) => ({ ...recipient, id: crypto.randomUUID(), isDefault: true }))
    await writeRecords(tx, member, 'recipients', defaults)
  })
  return findStation(db, member)
}

export const changeStation = (db, member, changes) =>
  db.transaction(async (tx) => {
    await announceProfileChange(tx, member.stationId)
    const station = { ...(await findStation(tx, member)), ...changes }
    await tx.rows('UPDATE stations SET name = $2, magnetic_declination_deg = $3 WHERE id = $1', [
      station.id,
      station.name,
      station.magneticDeclinationDeg
    ])
    return station
  })

export async function changePasscode(db, member, passcode) {
  const current = await db.row('SELECT passcode_hash, join_code FROM stations WHERE id = $1', [member.stationId])
  // Setting the same passcode again must not let a removed member back in with it.
  if (await argon2.verify(current.passcode_hash, passcode)) return findStation(db, member)
  const passcodeHash = await argon2.hash(passcode)

  return db.transaction(async (tx) => {
    await clearCounter(tx, stationJoinLimit(current.join_code))
    await announceProfileChange(tx, member.stationId)
    await tx.rows('UPDATE stations SET passcode_hash = $2, passcode_version = passcode_version + 1 WHERE id = $1', [
      member.stationId,
      passcodeHash
    ])
    return findStation(tx, member)
  })
}
