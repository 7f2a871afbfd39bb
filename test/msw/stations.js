import { randomInt, randomUUID } from 'node:crypto'

import {
  canManageStation,
  isLastAdmin,
  joinSchema,
  LIMITS,
  makeJoinCode,
  membershipChangeSchema,
  newStationSchema,
  passcodeChangeSchema,
  recordSchemas,
  stationChangeSchema
} from '@mastline/core'

import { membershipIn, refusal } from './routing.js'
import { changeProfile, stationAsSeenBy, store } from './stationState.js'

function admit(station, user, role) {
  if (!station.members.some(({ userId }) => userId === user.id))
    station.members.push({ id: randomUUID(), userId: user.id, role, user })
  changeProfile(station)
}

function createStation({ id, name, passcode, recipients }, user) {
  const station = {
    profile: { id, name, passcodeVersion: 1, magneticDeclinationDeg: null },
    joinCode: makeJoinCode(randomInt),
    passcode,
    members: [],
    barredUserIds: new Set(),
    rows: Object.fromEntries(Object.keys(recordSchemas).map((kind) => [kind, new Map()])),
    change: 0,
    changedAt: 0
  }
  admit(station, user, 'admin')
  for (const recipient of recipients)
    store(station, 'recipients', { ...recipient, id: randomUUID(), isDefault: true, updatedBy: user.id })
  return station
}

const asListed = ({ user: { email, displayName }, ...member }) => ({ ...member, email, displayName })

export function stationHandlers(route, state) {
  const joinFailures = new Map()

  function seenBy(user, stationId) {
    const { station, member } = membershipIn(state, stationId, user)
    return stationAsSeenBy(station, member)
  }

  return [
    route('GET /stations', {}, ({ user }) => ({
      items: [...state.stations.values()].flatMap((station) =>
        station.members.filter(({ userId }) => userId === user.id).map((member) => stationAsSeenBy(station, member))
      )
    })),

    route('POST /stations', { schema: newStationSchema }, ({ user, body }) => {
      if (!state.stations.has(body.id)) state.stations.set(body.id, createStation(body, user))
      return seenBy(user, body.id)
    }),

    route('POST /stations/join', { schema: joinSchema }, ({ user, body: { code, passcode } }) => {
      const failedAt = joinFailures.get(user.id + code) ?? []
      const lockedUntil = new Date(failedAt[LIMITS.join.tries - 1] + LIMITS.join.lockMs)
      if (lockedUntil > Date.now()) throw refusal('join_locked', { lockedUntil, lockedForMs: lockedUntil - Date.now() })

      const station = [...state.stations.values()].find(({ joinCode }) => joinCode === code)
      if (station?.passcode !== passcode) {
        joinFailures.set(user.id + code, [...failedAt, Date.now()])
        throw refusal('wrong_passcode')
      }
      if (station.barredUserIds.has(user.id)) throw refusal('removed_member')
      admit(station, user, 'crew')
      return seenBy(user, station.profile.id)
    }),

    route(
      'PATCH /stations/:stationId',
      { isForAdmin: true, schema: stationChangeSchema },
      ({ station, member, body }) => {
        changeProfile(station, body)
        return stationAsSeenBy(station, member)
      }
    ),

    route(
      'PUT /stations/:stationId/passcode',
      { isForAdmin: true, schema: passcodeChangeSchema },
      ({ station, member, body }) => {
        station.passcode = body.passcode
        station.barredUserIds.clear()
        changeProfile(station, { passcodeVersion: station.profile.passcodeVersion + 1 })
        return stationAsSeenBy(station, member)
      }
    ),

    route('GET /stations/:stationId/memberships', { isForAdmin: true }, ({ station }) => ({
      items: station.members.map(asListed)
    })),

    route(
      'PATCH /stations/:stationId/memberships/:id',
      { isForAdmin: true, schema: membershipChangeSchema },
      ({ station, id, body }) => {
        changeProfile(station)
        return asListed(
          Object.assign(
            station.members.find((member) => member.id === id),
            body
          )
        )
      }
    ),

    route('DELETE /stations/:stationId/memberships/:id', {}, ({ station, member, id }) => {
      const leaver = station.members.find((other) => other.id === id)
      if (leaver !== member && !canManageStation(member.role)) throw refusal('forbidden')
      if (isLastAdmin(station.members, leaver.userId)) throw refusal('last_admin')
      if (leaver !== member) station.barredUserIds.add(leaver.userId)
      station.members = station.members.filter((other) => other !== leaver)
      changeProfile(station)
    })
  ]
}
