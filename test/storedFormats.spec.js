import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { it } from 'node:test'

import { createThrowawayDatabase } from './support/database.js'
import { untilDrained } from './support/headlessApp.js'
import { createMemoryStorage } from './support/memoryStorage.js'
import { startTestServer } from './support/server.js'
import { createConditions } from '../dev/standIns/conditions.js'
import { createPhoneParts } from '../dev/standIns/phoneParts.js'
import { clock } from '../src/device/clock.js'
import { openStore } from '../src/store/openStore.js'

// Each folder holds what one release left on a server and on a phone. They are never edited.
const RELEASES = new URL('fixtures/', import.meta.url)

for (const release of readdirSync(RELEASES)) {
  const stored = (name) => readFileSync(new URL(`${release}/${name}`, RELEASES))

  it(`opens what release ${release} stored, and sends what it had queued`, async (test) => {
    const database = await createThrowawayDatabase()
    execFileSync('psql', ['--set=ON_ERROR_STOP=1', database.url], { input: stored('server.sql') })
    const server = await startTestServer({ database })
    test.after(server.close)

    const phone = JSON.parse(stored('phone.json'))
    const device = {
      ...createPhoneParts(createConditions(), clock),
      storage: createMemoryStorage(phone.storage),
      secrets: { get: async (key) => phone.secrets[key] }
    }
    const store = await openStore({ device, apiUrl: server.url })
    test.after(store.close)
    const { userId, stations, outbox } = store.session.account()
    const { settings, selection } = store.redux.getState()
    assert.equal(settings.distanceUnit, 'mi')

    await untilDrained(outbox)
    const sync = stations.get(selection[userId].stationId)
    const { station, ...setup } = await sync.readSetup()
    const copy = { ...setup, shots: (await sync.readShots()).reverse() }
    assert.deepEqual(
      copy.shots.map(({ note }) => note),
      ['Queued', 'Synced']
    )
    assert.match(server.mailsTo('desk@example.com')[0].subject, /Reciprocal 269.8° true: North Ridge to Live 1/)

    const newcomer = await server.newCrew({ station })
    for (const kind of ['sites', 'units', 'recipients', 'shots']) {
      assert.notEqual(copy[kind].length, 0)
      assert.deepEqual(
        copy[kind].map((record) => ({ ...record, stationId: station.id })),
        await newcomer.list(kind)
      )
    }
  })
}
