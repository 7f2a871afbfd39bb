import argon2 from '@node-rs/argon2'

import { forgetFailures, recordFailure, refuseIfLocked } from './joinLocks.js'
import { listMembers } from './members.js'
import { announceProfileChange, findStation } from './stations.js'
import { takeTurn } from '../database/connect.js'
import { ApiError } from '../http/errors.js'

async function stationOpenedBy(tx, code, passcode) {
  const station = await tx.row('SELECT id, passcode_hash, passcode_version FROM stations WHERE join_code = $1', [code])
  if (station) return (await argon2.verify(station.passcode_hash, passcode)) ? station : null
  // An unknown code takes as long to refuse as a wrong passcode.
  await argon2.hash(passcode)
  return null
}

async function admit(tx, station, userId) {
  await announceProfileChange(tx, station.id)
  const earlier = await tx.row(
    'SELECT ended, barred_passcode_version FROM memberships WHERE station_id = $1 AND user_id = $2',
    [station.id, userId]
  )
  if (earlier && !earlier.ended) return
  if (earlier?.barred_passcode_version >= station.passcode_version) throw new ApiError('removed_member')

  // A station that everyone has left would otherwise never have an admin again.
  const role = (await listMembers(tx, station.id)).length === 0 ? 'admin' : 'crew'
  await tx.rows(
    `INSERT INTO memberships (station_id, user_id, role) VALUES ($1, $2, $3)
     ON CONFLICT (station_id, user_id) DO UPDATE SET role = $3, ended = false, joined_at = now()`,
    [station.id, userId, role]
  )
}

export async function joinStation(db, userId, { code, passcode }) {
  const joined = await db.transaction(async (tx) => {
    // Tries at one code run in turn, so each sees the failures of those sent with it.
    await takeTurn(tx, `join:${code}`)
    await refuseIfLocked(tx, code, userId)

    const station = await stationOpenedBy(tx, code, passcode)
    if (!station) {
      await recordFailure(tx, code, userId)
      return null
    }
    await admit(tx, station, userId)
    await forgetFailures(tx, code, userId)
    return findStation(tx, { stationId: station.id, userId })
  })
  // Thrown outside the transaction, which must commit the failure.
  if (!joined) throw new ApiError('wrong_passcode')
  return joined
}
