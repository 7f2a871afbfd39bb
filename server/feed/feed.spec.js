import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { assertRefused } from '../../test/support/answers.js'
import { shotAt, times } from '../../test/support/scenario.js'
import { seedShots } from '../../test/support/seedShots.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer()
after(() => server.close())

const shotIdsIn = (pages) => pages.flatMap(({ shots }) => shots?.saved.id ?? [])

it('sends a new phone its sites first, then every shot once', async () => {
  const { admin, site } = await server.stationWithSite()
  await seedShots(server.db, admin.station.id, 12_000)

  const [first, ...later] = await admin.changes()
  assert.deepEqual([first.sites.saved, first.shots], [[site], undefined])
  assert.ok(later.length > 1)
  assert.deepEqual([shotIdsIn(later).length, new Set(shotIdsIn(later)).size], [12_000, 12_000])
})

it('sends a site that changes in the middle of a long download with the next page', async () => {
  const { admin, site } = await server.stationWithSite()
  await seedShots(server.db, admin.station.id, 12_000)
  const { cursor } = (await admin.send('GET', '/changes')).body

  const moved = await admin.save('sites', { ...site, lat: 40.1 })
  assert.deepEqual((await admin.changes(cursor))[0].sites.saved, [moved])
})

it('misses nothing that eight writers add while it is being read', async () => {
  const { admin, site } = await server.stationWithSite()
  const written = []
  let isWriting = true
  const writers = times(8, async () => {
    for (let count = 0; count < 40; count++) written.push((await admin.save('shots', shotAt(site))).id)
  })
  const writing = Promise.all(writers).finally(() => (isWriting = false))

  const pages = await admin.changes()
  while (isWriting) pages.push(...(await admin.changes(pages.at(-1).cursor)))
  await writing
  pages.push(...(await admin.changes(pages.at(-1).cursor)))
  assert.deepEqual(shotIdsIn(pages).sort(), written.sort())
})

it('refuses a cursor that is malformed, or from before the epoch was renewed', async () => {
  const admin = await server.newStation()
  const { cursor } = (await admin.changes()).at(-1)
  await assertRefused(admin.send('GET', '/changes?since=yesterday'), 400, 'invalid_input')

  await server.db.rows('UPDATE feed_seed SET seed = gen_random_uuid()')
  await assertRefused(admin.send('GET', `/changes?since=${cursor}`), 410, 'cursor_expired')
})
