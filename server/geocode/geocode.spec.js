import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, it } from 'node:test'

import { assertRefused } from '../../test/support/answers.js'
import { startTestServer } from '../../test/support/server.js'

const PLACE = {
  place_id: 1,
  licence: 'Data © OpenStreetMap contributors',
  lat: '39.9524',
  lon: '-75.1636',
  display_name: 'City Hall'
}

const NOMINATIM_REPLIES = {
  'Broad & Market #1': [200, JSON.stringify([PLACE])],
  nowhere: [200, '[]'],
  refused: [400, '{"error":{"code":400,"message":"Nothing to search for."}}'],
  overloaded: [503, 'Service Unavailable'],
  portal: [200, '<html></html>'],
  blank: [200, JSON.stringify([{ ...PLACE, lat: '' }])]
}

const requests = []
const nominatim = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost')
  requests.push({ pathname, ...Object.fromEntries(searchParams), agent: request.headers['user-agent'] })
  const [status, body] = NOMINATIM_REPLIES[searchParams.get('q')]
  response.writeHead(status).end(body)
}).listen(0, '127.0.0.1')
await once(nominatim, 'listening')

const server = await startTestServer({
  environment: { GEOCODER_URL: `http://127.0.0.1:${nominatim.address().port}/v1/?key=ours` }
})
const account = await server.signIn()
after(() => Promise.all([server.close(), nominatim.close()]))

async function lookUp(address) {
  await server.letTimePass('1 second')
  return account.send('GET', `/geocode?q=${encodeURIComponent(address)}`)
}

it("asks in Nominatim's protocol, and answers with numbers and the licence line", async () => {
  assert.deepEqual((await lookUp('Broad & Market #1')).body, {
    items: [{ label: 'City Hall', lat: 39.9524, lon: -75.1636 }],
    licence: PLACE.licence
  })
  assert.deepEqual(requests, [
    {
      pathname: '/v1/search',
      key: 'ours',
      q: 'Broad & Market #1',
      format: 'jsonv2',
      limit: '5',
      agent: 'Mastline (https://mastline.example.com)'
    }
  ])
})

it('answers no match with an empty list', async () => {
  assert.deepEqual((await lookUp('nowhere')).body.items, [])
})

it('answers 503 to each kind of failure, rather than give a wrong place', async () => {
  for (const address of ['refused', 'overloaded', 'portal', 'blank'])
    await assertRefused(lookUp(address), 503, 'geocoder_failed')
})

it('leaves the geocoder alone while another process has the turn', async () => {
  await server.db.rows(`UPDATE counters SET expires_at = now() + interval '1 minute' WHERE key = 'geocoder'`)
  requests.length = 0
  assert.equal((await lookUp('nowhere')).body.error.message, 'Address lookup is busy.')
  assert.deepEqual(requests, [])
})
