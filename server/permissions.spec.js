import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, it } from 'node:test'

import { messageTo, newEmail, NORTH_RIDGE, PASSCODE, shotAt } from '../test/support/scenario.js'
import { startTestServer } from '../test/support/server.js'

const server = await startTestServer({ parts: { geocoder: { search: async () => ({ items: [] }) } } })
after(() => server.close())

const ANYONE = { nobody: 'ok', outsider: 'ok', removed: 'ok', crew: 'ok', admin: 'ok' }
const USERS = { ...ANYONE, nobody: 401 }
const MEMBERS = { ...USERS, outsider: 404, removed: 404 }
const ADMINS = { ...MEMBERS, crew: 403 }

// These need a real code or authenticator, so reaching the check of one counts as being let in.
const PROOF_REFUSED = ['wrong_code', 'passkey_refused']
const noProof = () => ({ email: newEmail(), code: '000000', id: 'AAAA', response: {} })

const EDITS = {
  sites: { notes: 'Edited' },
  units: { notes: 'Edited' },
  recipients: { label: 'Edited' },
  shots: { note: 'Edited' }
}

/** For each route: who gets what, and its body or its query. */
const ROUTES = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /.well-known/apple-app-site-association': [ANYONE],
  'GET /.well-known/assetlinks.json': [ANYONE],
  'POST /auth/code/request': [ANYONE, noProof],
  'POST /auth/code/verify': [ANYONE, noProof],
  'POST /auth/passkey/request': [ANYONE],
  'POST /auth/passkey/verify': [ANYONE, noProof],
  'POST /auth/passkey/registration': [USERS],
  'POST /auth/passkey/credentials': [USERS, noProof],
  'GET /auth/passkey/credentials': [USERS],
  'DELETE /auth/passkey/credentials/{passkeyId}': [USERS],
  'DELETE /auth/session': [USERS],
  'GET /me': [USERS],
  'PATCH /me': [USERS, () => ({ displayName: 'Day crew' })],
  'DELETE /me': [USERS],
  'GET /geocode': [USERS, undefined, '?q=City+Hall'],
  'GET /stations': [USERS],
  'POST /stations': [USERS, () => ({ id: randomUUID(), name: 'Metro 5', passcode: PASSCODE })],
  'POST /stations/join': [
    { ...USERS, removed: 403 },
    ({ station }) => ({ code: station.joinCode, passcode: PASSCODE })
  ],
  'POST /messages': [MEMBERS, ({ sites }) => messageTo(sites)],
  'PATCH /stations/{stationId}': [ADMINS, () => ({ name: 'Metro 5' })],
  'PUT /stations/{stationId}/passcode': [ADMINS, () => ({ passcode: 'rooftop-42' })],
  'GET /stations/{stationId}/memberships': [ADMINS],
  'PATCH /stations/{stationId}/memberships/{membershipId}': [ADMINS, () => ({ role: 'admin' })],
  'DELETE /stations/{stationId}/memberships/{membershipId}': [ADMINS],
  'GET /stations/{stationId}/changes': [MEMBERS],
  'GET /stations/{stationId}/export': [MEMBERS, undefined, '?kind=sites&format=csv'],
  'POST /stations/{stationId}/imports/preview': [MEMBERS, () => Buffer.from('Name\nLive 2'), '?kind=units'],
  'POST /stations/{stationId}/imports': [
    MEMBERS,
    ({ units }) => ({ kind: 'units', rows: [{ ...units, ...EDITS.units }] })
  ]
}
for (const [kind, edit] of Object.entries(EDITS)) {
  ROUTES[`GET /stations/{stationId}/${kind}`] = [MEMBERS]
  // The shot is the crew member's.
  const editors = kind === 'shots' ? { ...MEMBERS, admin: 403 } : MEMBERS
  ROUTES[`PUT /stations/{stationId}/${kind}/{recordId}`] = [editors, (held) => ({ ...held[kind], ...edit })]
  ROUTES[`DELETE /stations/{stationId}/${kind}/{recordId}`] = [MEMBERS]
}

/** A station with one record of each kind, all bearing `mark`, and an account for each kind of caller. */
async function populatedStation(mark) {
  const admin = await server.newStation({ name: mark })
  const [crew, removed, deputy] = await Promise.all([1, 2, 3].map(() => server.newCrew(admin)))
  await admin.remove('memberships', { id: removed.station.membershipId })
  await admin.send('PATCH', `/memberships/${deputy.station.membershipId}`, { role: 'admin' })
  const sites = await admin.save('sites', { ...NORTH_RIDGE, notes: mark })
  const held = {
    station: admin.station,
    memberships: { id: deputy.station.membershipId },
    credentials: { id: randomUUID() },
    sites,
    units: await admin.save('units', { name: 'Live 1', notes: mark }),
    recipients: await admin.save('recipients', { email: newEmail(), label: mark }),
    shots: await crew.save('shots', shotAt(sites, { note: mark }))
  }
  const callers = {
    nobody: server.nobody,
    outsider: (await server.newStation()).account,
    removed: removed.account,
    crew: crew.account,
    admin: admin.account
  }
  return { admin, held, callers }
}

function call(account, route, stationId, held) {
  const [method, template] = route.split(' ')
  const [, bodyFrom, query = ''] = ROUTES[route]
  const path = template
    .replace('{stationId}', stationId)
    .replace(/(\w+)\/\{\w+\}/, (_, kind) => `${kind}/${held[kind].id}`)
  const body = bodyFrom?.(held)
  return account.send(method, path + query, body?.stationId ? { ...body, stationId } : body)
}

it('lists every route that the server has', async () => {
  const { paths } = await server.nobody.get('/openapi.json')
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  )
  assert.deepEqual(served.sort(), Object.keys(ROUTES).sort())
})

for (const [route, [expected]] of Object.entries(ROUTES)) {
  it(`${route} lets in only whom it should`, async () => {
    const { admin, held, callers } = await populatedStation('Ours')
    const outcomes = {}
    for (const [who, account] of Object.entries(callers)) {
      const before = await admin.changes()
      const { status, body } = await call(account, route, held.station.id, held)
      outcomes[who] = status < 300 || PROOF_REFUSED.includes(body.error.code) ? 'ok' : status
      if (outcomes[who] !== 'ok') assert.deepEqual(await admin.changes(), before)
    }
    assert.deepEqual(outcomes, expected)
  })
}

it("shows and changes nothing of another station when given that station's ids", async () => {
  const [ours, theirs] = [await populatedStation('Ours'), await populatedStation('Theirs')]
  const before = await theirs.admin.changes()
  const refused = []
  for (const route of Object.keys(ROUTES).filter((name) => /stationId|messages/.test(name))) {
    const { status, body } = await call(ours.callers.admin, route, ours.held.station.id, theirs.held)
    assert.doesNotMatch(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), /Theirs/, route)
    if (status >= 300) refused.push(`${status} ${route}`)
  }

  assert.deepEqual(await theirs.admin.changes(), before)
  assert.deepEqual(refused, [
    '400 POST /messages',
    '404 PATCH /stations/{stationId}/memberships/{membershipId}',
    '404 DELETE /stations/{stationId}/memberships/{membershipId}'
  ])
})

it('does not hand over a station to someone who creates one with its id', async () => {
  const { station } = await server.newStation()
  const outsider = await server.signIn()
  assert.equal((await outsider.send('POST', '/stations', { ...station, passcode: PASSCODE })).status, 404)
  assert.deepEqual(await outsider.get('/stations'), { items: [] })
})
