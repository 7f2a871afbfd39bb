import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { apiCaller } from '../dev/apiCaller.js'
import { startMailCatcher } from '../dev/mailCatcher.js'
import { SAMPLE_LOGINS } from '../dev/sampleStation.js'
import { assertRefused } from '../test/support/answers.js'
import { createThrowawayDatabase } from '../test/support/database.js'
import { messageTo, PASSCODE, scenarioOn } from '../test/support/scenario.js'
import { serverEnvironment } from '../test/support/server.js'
import { startServerProcess } from '../test/support/serverProcess.js'

const mail = await startMailCatcher()
after(() => mail.close())

/** Starts production servers together on one new database, for the length of a test. */
async function startProcesses(test, count, settings) {
  const database = await createThrowawayDatabase()
  const starting = Array.from({ length: count }, () =>
    startServerProcess({ ...serverEnvironment(database.url, mail.url), ...settings })
  )
  const servers = await Promise.all(starting)
  test.after(() => Promise.all(servers.map((server) => server.stop())).then(database.drop))
  return servers.map((server) => ({ ...server, ...scenarioOn(server.url, mail), database }))
}

it('stops with one line that names the settings that are missing or wrong', async () => {
  await assert.rejects(startServerProcess({ MAIL_FROM: 'mastline@example.com', SMTP_URL: ' ' }), {
    code: 1,
    message: 'Mastline cannot start. Missing settings: DATABASE_URL, SMTP_URL, PUBLIC_URL\n'
  })
  await assert.rejects(startServerProcess(serverEnvironment('postgres:///unused', 'mail.example.com')), {
    message: 'Mastline cannot start. SMTP_URL: must be an smtp:// or smtps:// address\n'
  })
})

it('runs as two processes that migrate in turn and then behave as one', async (test) => {
  const [first, second] = await startProcesses(test, 2)
  const { admin, site } = await first.stationWithSite()
  const message = messageTo(site)

  const receipt = await apiCaller(second.url, admin.account.token).post('/messages', message)
  assert.deepEqual(await admin.account.post('/messages', message), receipt)
  assert.equal(first.mailsTo(message.toEmails[0]).length, 1)
  assert.deepEqual([await first.stop(), await second.stop('SIGINT')], [0, 0])
})

it('has no test login and no fixed code', async (test) => {
  const [{ nobody }] = await startProcesses(test, 1)
  const email = SAMPLE_LOGINS.admin
  await assertRefused(nobody.send('POST', '/dev/login/admin'), 404, 'not_found')
  for (const code of ['000000', '123456'])
    await assertRefused(nobody.send('POST', '/auth/code/verify', { email, code }), 400, 'wrong_code')

  const codes = new Set()
  for (let round = 0; round < 3; round++) {
    await nobody.post('/auth/code/request', { email })
    codes.add(mail.signInCodeFor(email))
  }
  assert.ok(codes.size > 1)
})

it('logs each request as JSON, with no token, code, passcode or address', async (test) => {
  const [server] = await startProcesses(test, 1, { LOG_LEVEL: 'debug' })
  const admin = await server.newStation()
  await server.newCrew(admin)
  await admin.account.send('GET', '/geocode?q=Domino+Lane')
  await server.stop()

  const { token, user } = admin.account
  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  assert.ok(lines.some(({ route, statusCode }) => route === '/stations/join' && statusCode === 200))
  const logged = JSON.stringify(lines.map(({ time, pid, ...line }) => line))
  for (const secret of [token, user.email, mail.signInCodeFor(user.email), PASSCODE, admin.station.joinCode, 'Domino'])
    assert.ok(!logged.includes(secret), secret)
})

it('is healthy only while the database answers', async (test) => {
  const [{ nobody, database }] = await startProcesses(test, 1)
  assert.deepEqual(await nobody.get('/health'), { status: 'ok' })
  await database.drop()
  await assertRefused(nobody.send('GET', '/health'), 503, 'unavailable')
})
