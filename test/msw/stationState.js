import { canManageStation } from '@mastline/core'

/** Takes the station's next change number, and an `updatedAt` later than any before it. */
function stamp(station) {
  station.change += 1
  station.changedAt = Math.max(Date.now(), station.changedAt + 1)
  return new Date(station.changedAt).toISOString()
}

export function changeProfile(station, changes) {
  Object.assign(station.profile, changes, { updatedAt: stamp(station) })
  station.profileChange = station.change
}

export function store(station, kind, fields, isDeleted = false) {
  const record = { ...fields, stationId: station.profile.id, updatedAt: stamp(station) }
  station.rows[kind].set(record.id, { record, isDeleted, change: station.change })
  return record
}

export const liveRecords = (station, kind) =>
  [...station.rows[kind].values()].filter(({ isDeleted }) => !isDeleted).map(({ record }) => record)

export const stationAsSeenBy = ({ profile, joinCode }, { id, role }) => ({
  ...profile,
  role,
  membershipId: id,
  ...(canManageStation(role) && { joinCode })
})
