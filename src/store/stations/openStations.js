import { keysUnder, readValues, storageKey } from '../storage.js'
import { createStationCopy } from './stationCopy.js'
import { createStationSync } from './stationSync.js'

/** One user's stations on this phone. `onChange` is called with 'stations', 'setup' or 'shots'. */
export async function openStations({ storage, api, userId, onChange }) {
  const held = new Map()
  const triedIds = new Set()

  async function drop(stationId) {
    const dropped = held.get(stationId)
    held.delete(stationId)
    await dropped?.copy.erase()
    onChange('stations')
  }

  function hold(stationId, storedHead) {
    const copy = createStationCopy({ storage, userId, stationId, storedHead, onChange })
    held.set(stationId, { copy, sync: createStationSync({ api, copy, stationId, onRemoved: () => drop(stationId) }) })
  }

  async function adopt(station) {
    if (!held.has(station.id)) hold(station.id)
    await held.get(station.id).copy.apply([{ station }], {})
    return station
  }

  const heads = await readValues(storage, await keysUnder(storage, storageKey(userId, 'stations')))
  for (const head of heads) hold(head.station.id, head)

  return {
    get: (stationId) => held.get(stationId)?.sync,

    list: () => [...held.values()].map(({ sync }) => sync.profile()).filter(Boolean),

    async create(newStation) {
      const { id, name, passcode } = newStation
      const isRetry = triedIds.has(id)
      triedIds.add(id)
      const station = await adopt(await api.post('/stations', newStation))
      // The first try may have arrived, and the user may have retyped these since.
      if (isRetry)
        await Promise.all([held.get(id).sync.changeStation({ name }), held.get(id).sync.changePasscode(passcode)])
      return station
    },

    join: async (invitation) => adopt(await api.post('/stations/join', invitation)),

    async refresh() {
      const { items } = await api.get('/stations')
      for (const station of items) await adopt(station)
      // The list may predate a join, so each missing station is asked. Its refusal drops the copy.
      const missing = [...held].filter(([stationId]) => !items.some(({ id }) => id === stationId))
      await Promise.allSettled(missing.map(([, { sync }]) => sync.pull()))
    },

    eraseAll: () => Promise.all([...held.keys()].map(drop))
  }
}
