import {
  canDeleteShot,
  importSchema,
  judgeSave,
  saveSchemas,
  shotsToColumns,
  withAddressReplaced
} from '@mastline/core'

import { refusal } from './routing.js'
import { liveRecords, stationAsSeenBy, store } from './stationState.js'

function replaceOnSites(station, address, replacement) {
  const listing = liveRecords(station, 'sites').filter(({ recipientEmails }) => recipientEmails.includes(address))
  for (const site of listing) store(station, 'sites', withAddressReplaced(site, address, replacement))
}

function withSettledReferences(station, shot) {
  const site = station.rows.sites.get(shot.siteId)
  if (!site) throw refusal('invalid_input', { message: 'That site is not in this station' })
  if (site.isDeleted) store(station, 'sites', { ...site.record, active: false })
  return liveRecords(station, 'units').some(({ id }) => id === shot.unitId) ? shot : { ...shot, unitId: null }
}

function save(station, kind, incoming, user) {
  const { record, isDeleted } = station.rows[kind].get(incoming.id) ?? {}
  const verdict = judgeSave(kind, record && { ...record, deleted: isDeleted }, incoming, user.id)
  if (verdict === 'repeat') return record
  if (verdict !== 'write') throw refusal(verdict, verdict === 'conflict' ? { record } : {})

  if (kind === 'shots') return store(station, kind, { ...withSettledReferences(station, incoming), userId: user.id })
  if (kind === 'recipients' && record) replaceOnSites(station, record.email, incoming.email)
  return store(station, kind, { ...incoming, updatedBy: user.id })
}

function remove(station, kind, id, member) {
  const record = liveRecords(station, kind).find((other) => other.id === id)
  if (!record) return kind === 'shots' && store(station, kind, { id }, true)
  if (kind === 'shots' && !canDeleteShot(record, member.userId, member.role)) throw refusal('forbidden')

  const shots = liveRecords(station, 'shots')
  if (shots.some(({ siteId }) => siteId === id)) return store(station, kind, { ...record, active: false })
  for (const shot of shots.filter(({ unitId }) => unitId === id)) store(station, 'shots', { ...shot, unitId: null })
  if (kind === 'recipients') replaceOnSites(station, record.email, null)
  store(station, kind, record, true)
}

function changesSince({ station, member, query }) {
  const since = Number(query.since ?? 0)
  const page = { cursor: String(station.change), more: false }
  if (station.profileChange > since) {
    page.station = stationAsSeenBy(station, member)
    page.people = Object.fromEntries(station.members.map(({ user }) => [user.id, user.displayName]))
  }
  for (const [kind, rows] of Object.entries(station.rows)) {
    for (const { record, isDeleted } of [...rows.values()].filter(({ change }) => change > since)) {
      page[kind] ??= { saved: [], deleted: [] }
      if (isDeleted) page[kind].deleted.push(record.id)
      else page[kind].saved.push(record)
    }
  }
  if (page.shots) page.shots.saved = shotsToColumns(page.shots.saved)
  return page
}

function listOf(station, kind) {
  const items = liveRecords(station, kind)
  return { items: kind === 'shots' ? items.sort((a, b) => b.takenAt.localeCompare(a.takenAt)) : items, next: null }
}

export const recordHandlers = (route) => [
  route('GET /stations/:stationId/changes', {}, changesSince),

  route('POST /stations/:stationId/imports', { schema: importSchema }, ({ station, user, body }) => ({
    items: body.rows.map((row) => save(station, body.kind, row, user))
  })),

  ...Object.entries(saveSchemas).flatMap(([kind, schema]) => [
    route(`GET /stations/:stationId/${kind}`, {}, ({ station }) => listOf(station, kind)),
    route(`PUT /stations/:stationId/${kind}/:id`, { schema }, ({ station, user, id, body }) =>
      save(station, kind, { ...body, id }, user)
    ),
    route(
      `DELETE /stations/:stationId/${kind}/:id`,
      {},
      ({ station, member, id }) => void remove(station, kind, id, member)
    )
  ])
]
