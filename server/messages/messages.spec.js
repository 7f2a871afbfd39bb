import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { assertRefused, countStatuses } from '../../test/support/answers.js'
import { messageTo, times } from '../../test/support/scenario.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer({
  environment: { MESSAGES_PER_USER: '3', MESSAGES_PER_STATION: '5', MESSAGES_FOR_NEW_STATIONS: '9' }
})
after(() => server.close())

const post = ({ account }, message) => account.send('POST', '/messages', message)

async function freshDay(siteFields) {
  await server.letTimePass('1 day')
  return server.stationWithSite(siteFields)
}

it('keeps line breaks and markup in names and notes as text, and out of the headers', async () => {
  const text = '<b>&"\r\nBcc: other@example.com\r\n.\r\n'
  const { admin, site } = await freshDay({ name: text })
  await admin.account.patch('/me', { displayName: `${text}, x@example.com` })
  const unit = await admin.save('units', { name: '=?utf-8?q?Live?=' })
  const message = messageTo(site, { note: text, unitId: unit.id, subject: 'Mine', body: 'Mine' })
  await admin.account.post('/messages', message)

  const [mail] = server.mailsTo(message.toEmails[0])
  assert.deepEqual(mail.to, message.toEmails)
  assert.deepEqual([...mail.headers.keys()].sort(), [
    'content-transfer-encoding',
    'content-type',
    'date',
    'from',
    'message-id',
    'mime-version',
    'reply-to',
    'subject',
    'to'
  ])
  assert.deepEqual(
    mail.headers.get('reply-to').value.map(({ address }) => address),
    [admin.account.user.email]
  )
  assert.equal(mail.headers.get('content-type').value, 'text/plain')
  assert.equal(mail.subject, 'Reciprocal 269.8° true: <b>&" Bcc: other@example.com . to =?utf-8?q?Live?=')
  assert.ok(mail.text.includes('Note: <b>&"\nBcc: other@example.com\n.'))
  assert.equal(mail.messageId, `<${message.id}@mastline.example.com>`)
})

it('refuses an entry that holds two addresses', async () => {
  const { admin, site } = await freshDay()
  await assertRefused(
    post(admin, messageTo(site, { toEmails: ['a@example.com, b@example.com'] })),
    400,
    'invalid_input'
  )
})

it('sends one mail for a message posted many times at once', async () => {
  const { admin, site } = await freshDay()
  const message = messageTo(site)
  const { 200: sent, 409: inFlight = 0 } = await countStatuses(times(10, () => post(admin, message)))
  assert.deepEqual([sent + inFlight, server.mailsTo(message.toEmails[0]).length], [10, 1])
})

it('sends a message once the claim of a process that died has lapsed', async () => {
  const { admin, site } = await freshDay()
  const message = messageTo(site)
  await server.db.rows(`INSERT INTO messages VALUES ($1, $2, now() + interval '30 seconds')`, [
    admin.account.user.id,
    message.id
  ])
  await assertRefused(post(admin, message), 409, 'message_in_flight')

  await server.db.rows(`UPDATE messages SET claimed_until = claimed_until - interval '30 seconds'`)
  assert.equal((await post(admin, message)).body.status, 'sent')
})

it('sends a queued message whose site has since been deleted, marked as delayed', async () => {
  const { admin, site } = await freshDay()
  await admin.remove('sites', site)
  const { body } = await post(admin, messageTo(site, { waitedMs: 600_000 }))
  assert.match(body.subject, /^DELAYED .* UTC: Reciprocal 269\.8° true: North Ridge/)
})

it("answers 429 past a user's or a station's quota, and still mails sign-in codes", async () => {
  const { admin, site } = await freshDay()
  const crew = await server.newCrew(admin)
  const refusalFor = async (member) =>
    (await assertRefused(post(member, messageTo(site)), 429, 'quota_exceeded')).error.message

  assert.deepEqual(await countStatuses(times(6, () => post(admin, messageTo(site)))), { 200: 3, 429: 3 })
  assert.equal(await refusalFor(admin), 'You have reached the daily limit of 3 messages. Call the site instead.')
  assert.deepEqual(await countStatuses(times(2, () => post(crew, messageTo(site)))), { 200: 2 })
  assert.match(await refusalFor(crew), /^This station has reached the daily limit of 5/)
  assert.ok((await server.signIn(admin.account.user.email)).token)
})

it('does not let new stations silence an established one', async () => {
  const established = await freshDay()
  await server.db.rows(`UPDATE stations SET created_at = now() - interval '8 days'`)
  const strangers = await Promise.all(times(4, () => server.stationWithSite()))

  const flood = strangers.flatMap(({ admin, site }) => times(3, () => post(admin, messageTo(site))))
  assert.deepEqual(await countStatuses(flood), { 200: 9, 429: 3 })
  assert.equal((await post(established.admin, messageTo(established.site))).status, 200)
})
