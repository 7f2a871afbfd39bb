import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, it } from 'node:test'

import { createManualClock } from './support/manualClock.js'
import { createApi } from '../src/api/index.js'

const STRANGERS_ANSWERS = {
  '/captive-portal': [200, 'text/html', '<h1>Accept the terms</h1>'],
  '/bad-gateway': [502, 'text/html', '<h1>Bad Gateway</h1>'],
  '/bare-404': [404, 'application/json', '{"error":"Not Found"}'],
  '/cut-off': [200, 'application/json', '{"items":[']
}

const stranger = createServer((request, response) => {
  const [status, type, body] = STRANGERS_ANSWERS[request.url] ?? []
  if (status) response.writeHead(status, { 'content-type': type }).end(body)
}).listen(0, '127.0.0.1')
await once(stranger, 'listening')
after(() => stranger.close().closeAllConnections())

const clock = createManualClock()
const api = createApi({ baseUrl: `http://127.0.0.1:${stranger.address().port}`, clock })

it("takes an answer that is not our server's as being out of reach", async () => {
  for (const path of Object.keys(STRANGERS_ANSWERS)) await assert.rejects(api.get(path), { code: 'unreachable' })
  await assert.rejects(api.download('/captive-portal'), { code: 'unreachable' })
})

it('gives up on silence after 15 s', async () => {
  const refused = assert.rejects(api.get('/silence'), { code: 'unreachable' })
  await once(stranger, 'request')
  await clock.advance(15_000)
  await refused
})
