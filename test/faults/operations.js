import { randomUUID } from 'node:crypto'

import { shotSchema, unitSchema } from '@mastline/core'

import { withQueuedShots } from '../../src/store/shots/overlay.js'
import { messageTo, shotAt, times } from '../support/scenario.js'

/** Each of a station's phones edits one of these on the same sites, so that every confirmed edit must survive the others. */
export const SITE_FIELDS = {
  name: (serial) => `Site ${serial}`,
  notes: (serial) => `Note ${serial}`,
  operatorName: (serial) => `Desk ${serial}`,
  antennaHeightM: (serial) => serial / 1000,
  lat: (serial) => 40 + serial / 1e6
}

async function ownShot({ sync, outbox, userId, dice }) {
  const synced = await sync.readShots()
  const queued = outbox.list().filter(({ type }) => type === 'shot')
  // The latest are likeliest to be still on their way.
  return dice.oneOf(
    withQueuedShots(synced, queued, userId)
      .filter((shot) => shot.userId === userId)
      .slice(0, 4)
  )
}

// Each operation gives `{ fact, value, run }`: once `run` has resolved, the fact must end up with that value.

async function logShot({ outbox, stationId, sites, units, dice, serial }) {
  const id = randomUUID()
  const shot = shotSchema.parse(shotAt(dice.oneOf(sites), { unitId: dice.oneOf(units)?.id, note: `Shot ${serial}` }))
  return { fact: `shots/${id}/note`, value: shot.note, run: () => outbox.saveShot({ id, stationId, shot }) }
}

async function editShot(context) {
  const shown = await ownShot(context)
  if (!shown) return logShot(context)
  const { outbox, stationId, serial } = context
  const shot = shotSchema.parse({ ...shown, note: `Edit ${serial}` })
  return {
    fact: `shots/${shown.id}/note`,
    value: shot.note,
    run: () => outbox.saveShot({ id: shown.id, stationId, shot, shown })
  }
}

async function deleteShot(context) {
  const shot = await ownShot(context)
  if (!shot) return logShot(context)
  const { outbox, stationId } = context
  return {
    fact: `shots/${shot.id}/note`,
    value: undefined,
    run: () => outbox.deleteShot({ id: shot.id, stationId, shot })
  }
}

async function notify({ outbox, stationId, sites, dice }) {
  const message = messageTo(dice.oneOf(sites))
  return {
    fact: `messages/${message.id}`,
    value: 'settled',
    run: () => outbox.sendMessage({ id: message.id, stationId, message })
  }
}

async function editSite({ sync, sites, siteField, dice, serial }) {
  const base = dice.oneOf(sites)
  const value = SITE_FIELDS[siteField](serial)
  return {
    fact: `sites/${base.id}/${siteField}`,
    value,
    run: () => sync.saveRecord('sites', base.id, { base, edited: { ...base, [siteField]: value } })
  }
}

async function addUnit({ sync, serial }) {
  const id = randomUUID()
  const edited = unitSchema.parse({ name: `Live ${serial}` })
  return {
    fact: `units/${id}/name`,
    value: edited.name,
    run: () => sync.saveRecord('units', id, { base: null, edited })
  }
}

async function deleteUnit(context) {
  const { sync, units, userId } = context
  const unit = units.find(({ updatedBy }) => updatedBy === userId)
  if (!unit) return addUnit(context)
  return { fact: `units/${unit.id}/name`, value: undefined, run: () => sync.deleteRecord('units', unit.id) }
}

const pull = async ({ sync }) => ({ run: sync.pull })

const SHARES = [
  [logShot, 8],
  [editShot, 4],
  [deleteShot, 2],
  [notify, 3],
  [editSite, 2],
  [addUnit, 1],
  [deleteUnit, 1],
  [pull, 4]
]

export const OPERATIONS = SHARES.flatMap(([operation, share]) => times(share, () => operation))
