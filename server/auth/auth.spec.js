import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { assertRefused, countStatuses } from '../../test/support/answers.js'
import { newEmail, times } from '../../test/support/scenario.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer({ environment: { TRUST_PROXY: 'loopback' } })
after(() => server.close())

const request = (email) => server.nobody.send('POST', '/auth/code/request', { email })
const verify = (email, code = server.mail.signInCodeFor(email)) =>
  server.nobody.send('POST', '/auth/code/verify', { email, code })
const guess = (email) => verify(email, server.mail.signInCodeFor(email) === '000000' ? '000001' : '000000')

it('answers a request alike whether or not the account exists', async () => {
  const { user } = await server.signIn()
  assert.deepEqual(await countStatuses([request(user.email), request(newEmail())]), { 204: 2 })
})

it('stores neither a code nor a token as it is', async () => {
  const { user, token } = await server.signIn()
  await request(user.email)
  const stored = await server.db.row(
    'SELECT code_hash, token_hash FROM sign_in_codes, sessions WHERE email = $1 AND user_id = $2',
    [user.email, user.id]
  )
  assert.match(stored.code_hash, /^\$argon2id\$/)
  assert.ok(![stored.token_hash.toString(), stored.token_hash.toString('base64url')].includes(token))
})

it('keeps a code good for 10 minutes', async () => {
  const [early, late] = [newEmail(), newEmail()]
  await Promise.all([request(early), request(late)])
  await server.letTimePass('9 minutes')
  assert.equal((await verify(early)).status, 200)
  await server.letTimePass('1 minute')
  await assertRefused(verify(late), 400, 'wrong_code')
})

it('spends a code once when it is sent twice at the same moment', async () => {
  const email = newEmail()
  await request(email)
  assert.deepEqual(await countStatuses([verify(email), verify(email)]), { 200: 1, 400: 1 })
})

it('checks five guesses in 15 minutes, whatever is asked for, and leaves sessions alone', async () => {
  const account = await server.signIn()
  const { email } = account.user
  await request(email)
  assert.deepEqual(await countStatuses(times(20, () => guess(email))), { 400: 5, 429: 15 })

  await request(email)
  await assertRefused(verify(email), 429, 'too_many_requests')
  assert.equal((await account.get('/me')).email, email)

  await server.letTimePass('15 minutes')
  await request(email)
  assert.equal((await verify(email)).status, 200)
})

it('checks 30 guesses in a day', async () => {
  const email = newEmail()
  for (let round = 0; round < 6; round++) {
    assert.deepEqual(await countStatuses(times(5, () => guess(email))), { 400: 5 })
    await server.letTimePass('15 minutes')
  }
  await request(email)
  assert.match((await assertRefused(verify(email), 429, 'too_many_requests')).error.message, /23 h/)
})

it('mails one address ten codes in 15 minutes', async () => {
  const email = newEmail()
  assert.deepEqual(await countStatuses(times(12, () => request(email))), { 204: 10, 429: 2 })
  assert.equal(server.mailsTo(email).length, 10)
})

it('limits each client behind a trusted proxy by itself', async () => {
  const from = (client) =>
    fetch(`${server.url}/auth/passkey/request`, { method: 'POST', headers: { 'x-forwarded-for': client } })
  for (let round = 0; round < 30; round++)
    assert.deepEqual(await countStatuses(times(20, () => from('192.0.2.1'))), { 200: 20 })
  assert.deepEqual([(await from('192.0.2.1')).status, (await from('192.0.2.2')).status], [429, 200])
})

it('keeps a session while it is in use', async () => {
  const [busy, idle] = [await server.signIn(), await server.signIn()]
  await server.letTimePass('100 days')
  await busy.get('/me')
  await server.letTimePass('100 days')

  assert.equal((await busy.send('GET', '/me')).status, 200)
  await assertRefused(idle.send('GET', '/me'), 401, 'signed_out')
})
