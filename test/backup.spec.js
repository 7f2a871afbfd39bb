import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { after, it } from 'node:test'

import { shotSchema } from '@mastline/core'

import { launchHeadlessApp, untilDrained } from './support/headlessApp.js'
import { createMemoryStorage } from './support/memoryStorage.js'
import { shotAt } from './support/scenario.js'
import { startTestServer } from './support/server.js'
import { clock } from '../src/device/clock.js'

const server = await startTestServer()
after(() => server.close())

it('restores every record from a backup, and a phone that had synced past it ends up equal', async () => {
  const { admin, site } = await server.stationWithSite()
  const { stationId } = site
  const unit = await admin.save('units', { name: 'Live 1' })
  await admin.save('recipients', { email: 'desk@example.com' })
  await admin.save('shots', shotAt(site, { note: 'Before' }))
  const everything = () => Promise.all(['sites', 'units', 'recipients', 'shots'].map((kind) => admin.list(kind)))
  const backedUp = await everything()
  const backup = execFileSync('pg_dump', ['--format=custom', server.databaseUrl])

  await admin.save('sites', { ...site, lat: 41 })
  await admin.remove('units', unit)
  await admin.save('shots', shotAt(site, { note: 'After' }))
  await admin.send('PATCH', '', { name: 'Renamed' })
  const { stations, outbox } = await launchHeadlessApp({
    url: server.url,
    account: admin.account,
    storage: createMemoryStorage(),
    clock
  })
  await stations.refresh()
  const sync = stations.get(stationId)
  await sync.pull()
  outbox.pause()
  await outbox.saveShot({ id: randomUUID(), stationId, shot: shotSchema.parse(shotAt(site, { note: 'Queued' })) })

  execFileSync(
    'pg_restore',
    ['--clean', '--if-exists', '--no-owner', '--single-transaction', `--dbname=${server.databaseUrl}`],
    { input: backup }
  )
  assert.deepEqual(await everything(), backedUp)

  // The counter passes the phone's cursor again, so only the epoch can tell that the history has changed.
  for (let count = 0; count < 6; count++) await admin.account.patch('/me', { displayName: `Engineer ${count}` })
  await sync.pull()
  outbox.resume()
  await untilDrained(outbox)

  const { sites, units, recipients, station } = await sync.readSetup()
  assert.deepEqual([sites, units, recipients, station.name], [...backedUp.slice(0, 3), 'Metro 4'])
  for (const shots of [await sync.readShots(), await admin.list('shots')])
    assert.deepEqual(shots.map(({ note }) => note).sort(), ['Before', 'Queued'])
})
