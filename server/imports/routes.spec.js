import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, it } from 'node:test'

import { LIMITS } from '@mastline/core'

import { asBytes, valuesOf, verdicts } from './fixtures/files.js'
import { startTestServer } from '../../test/support/server.js'

let server
before(async () => (server = await startTestServer()))
after(() => server.close())

const sendFile = (member, query, content) => member.send('POST', `/imports/preview?${query}`, asBytes(content))

async function importFile(member, kind, content) {
  const { body } = await sendFile(member, `kind=${kind}&name=list.csv`, content)
  const rows = body.rows.filter(({ ticked }) => ticked).map(({ record }) => record)
  assert.equal((await member.send('POST', '/imports', { id: randomUUID(), kind, rows })).status, 200)
  return body
}

const twelveSites = (firstHeight) =>
  [
    'Name,Lat,Lon,Height (ft)',
    ...Array.from({ length: 12 }, (_, index) => `Site ${index},40.${index + 10},-75.2,${index ? 100 : firstHeight}`)
  ].join('\n')

it('finds 1 changed and 11 the same when twelve sites come again with one new height', async () => {
  const admin = await server.newStation()
  await importFile(admin, 'sites', twelveSites(100))
  assert.deepEqual(verdicts(await importFile(admin, 'sites', twelveSites(200))), ['update', ...Array(11).fill('same')])
  assert.deepEqual((await admin.list('sites')).map((site) => site.antennaHeightM).sort(), [
    ...Array(11).fill(30.48),
    60.96
  ])
})

it('previews with the options given, and stores nothing', async () => {
  const admin = await server.newStation()
  const options = encodeURIComponent(JSON.stringify({ columns: { 1: 'mastHeight' }, heightUnit: 'ft' }))
  const { body } = await sendFile(admin, `kind=units&options=${options}`, 'Name,Reach\nLive 1,10')
  assert.deepEqual([valuesOf(body, 'mastHeightM'), await admin.list('units')], [[3.048], []])
})

it('refuses bad files and bad options with their cause', async () => {
  const admin = await server.newStation()
  for (const [query, content, status, message] of [
    ['kind=sites', Buffer.alloc(0), 400, /is empty/],
    ['kind=units', 'Live 1\n'.repeat(LIMITS.import.rows + 1), 413, /5,000 rows/],
    ['kind=shots', 'Live 1', 400, /sites, units or recipients/],
    ['kind=units&options={', 'Live 1', 400, /not valid JSON/],
    ['kind=units&options=null', 'Live 1', 400, /expected object/],
    ['kind=units&options={"columns":{"0":"lat"}}', 'Live 1', 400, /does not have/]
  ]) {
    const answer = await sendFile(admin, query, content)
    assert.match(answer.body.error.message, message)
    assert.equal(answer.status, status)
  }
})

it('exports each format as a named download that imports as no change', async () => {
  const admin = await server.newStation()
  await importFile(admin, 'sites', twelveSites(100))
  for (const [format, type] of [
    ['csv', /^text\/csv/],
    ['kml', /kml\+xml/]
  ]) {
    const { headers, body } = await admin.send('GET', `/export?kind=sites&format=${format}`)
    assert.match(headers.get('content-type'), type)
    assert.equal(headers.get('content-disposition'), `attachment; filename="mastline-sites.${format}"`)
    assert.deepEqual(verdicts((await sendFile(admin, 'kind=sites', body)).body), Array(12).fill('same'))
  }
  assert.equal((await admin.send('GET', '/export?kind=units&format=kml')).status, 400)
})
