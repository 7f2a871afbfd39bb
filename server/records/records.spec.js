import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, it } from 'node:test'

import fc from 'fast-check'

import { siteSchema } from '@mastline/core'

import { assertRefused, countStatuses } from '../../test/support/answers.js'
import { NORTH_RIDGE, shotAt, times } from '../../test/support/scenario.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer()
after(() => server.close())

const importRows = (admin, kind, rows) =>
  admin.send('POST', '/imports', { kind, rows: rows.map((row) => ({ id: randomUUID(), ...row })) })

it('gives back any valid site as it was sent, in the reply, the list and the feed', async () => {
  const admin = await server.newStation()
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(`'); DROP TABLE sites; --`, '\\u0000"', '$1 {a,"b"}')
  )
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true }).map((value) => value + 0)
  const property = fc.asyncProperty(
    fc.record({ name: text, notes: text, lat: degrees(90), lon: degrees(180) }),
    async (typed) => {
      const { data: site } = siteSchema.safeParse(typed)
      fc.pre(Boolean(site))
      const stored = await admin.save('sites', typed)
      assert.deepEqual(stored, { ...stored, ...site })
      assert.deepEqual(await admin.list('sites'), [stored])
      assert.deepEqual((await admin.changes())[0].sites.saved, [stored])
      await admin.remove('sites', stored)
    }
  )
  await fc.assert(property, { seed: 1, numRuns: 60 })
})

it('takes one of several edits made from the same copy at the same moment', async () => {
  const { admin, site } = await server.stationWithSite()
  const edits = times(8, (n) => admin.send('PUT', `/sites/${site.id}`, { ...site, notes: `Edit ${n}` }))
  assert.deepEqual(await countStatuses(edits), { 200: 1, 409: 7 })
})

it('answers each of many shots sent at once by itself, whatever is wrong with the others', async () => {
  const { admin, site } = await server.stationWithSite()
  const crew = await server.newCrew(admin)
  const { site: foreignSite } = await server.stationWithSite()
  const repeated = { ...shotAt(site, { note: 'Repeated' }), id: randomUUID() }
  const authorOf = (n) => (n % 2 ? admin : crew)

  const [own, repeats, stray] = await Promise.all([
    Promise.all(times(20, (n) => authorOf(n).save('shots', shotAt(site, { note: `Shot ${n}` })))),
    Promise.all(times(8, () => crew.save('shots', repeated))),
    crew.send('PUT', `/shots/${randomUUID()}`, shotAt(foreignSite))
  ])
  assert.deepEqual(
    own.map(({ note, userId }) => [note, userId]),
    times(20, (n) => [`Shot ${n}`, authorOf(n).account.user.id])
  )
  assert.deepEqual(
    repeats,
    times(8, () => repeats[0])
  )
  await assertRefused(stray, 400, 'invalid_input')
  assert.equal((await admin.list('shots')).length, 21)
})

it('pages shots newest first, and skips none that share a moment', async () => {
  const { admin, site } = await server.stationWithSite()
  const moments = times(11, (n) => `2027-01-0${1 + (n % 3)}T12:00:00.000Z`)
  for (const takenAt of moments) await admin.save('shots', shotAt(site, { takenAt }))

  const shots = await admin.list('shots', 3)
  assert.deepEqual(
    shots.map(({ takenAt }) => takenAt),
    moments.sort().reverse()
  )
  assert.equal(new Set(shots.map(({ id }) => id)).size, 11)
})

it('refuses what would pass a limit of the station, and stores none of it', async () => {
  const admin = await server.newStation()
  const makers = {
    sites: () => NORTH_RIDGE,
    units: (n) => ({ name: `Live ${n}` }),
    recipients: (n) => ({ email: `desk${n}@example.com` })
  }
  for (const [kind, limit] of [
    ['sites', 2000],
    ['units', 500],
    ['recipients', 200]
  ]) {
    assert.equal((await importRows(admin, kind, times(limit - 1, makers[kind]))).status, 200)
    const { error } = await assertRefused(importRows(admin, kind, [-1, -2].map(makers[kind])), 400, 'limit_reached')
    assert.equal(error.message, `A station holds at most ${limit} ${kind}.`)
    await admin.save(kind, makers[kind](-1))
    assert.equal((await admin.list(kind)).length, limit)
  }
})

it('refuses a 21st default recipient, and an address that is listed already', async () => {
  const admin = await server.newStation({ recipients: times(20, (n) => ({ email: `desk${n}@example.com` })) })
  await assertRefused(
    importRows(admin, 'recipients', [{ email: 'new@example.com', isDefault: true }]),
    400,
    'limit_reached'
  )
  await assertRefused(importRows(admin, 'recipients', [{ email: 'Desk1@example.com' }]), 400, 'invalid_input')
})

it('answers a body that is too large, or is no JSON, with an error of its own shape', async () => {
  const { admin, site } = await server.stationWithSite()
  const { error } = await assertRefused(
    admin.send('PUT', `/sites/${site.id}`, { notes: 'x'.repeat(70_000) }),
    413,
    'too_large'
  )
  assert.match(error.message, /64 KB/)
  await assertRefused(admin.send('PUT', `/sites/${site.id}`, Buffer.from('{')), 400, 'invalid_input')
  await assertRefused(admin.send('PUT', '/sites/7', site), 400, 'invalid_input')
})
