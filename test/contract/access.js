import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../support/answers.js'
import { newEmail, PASSCODE } from '../support/scenario.js'

const join = (account, { station }, passcode) =>
  account.send('POST', '/stations/join', { code: station.joinCode, passcode })

export function accessContract(api) {
  it('signs in with the mailed code, once, and out again', async () => {
    const email = newEmail()
    assert.equal(
      (await api.nobody.send('POST', '/auth/code/request', { email: ` ${email.toUpperCase()}` })).status,
      204
    )
    const code = api.mail.signInCodeFor(email)
    assert.equal((await api.nobody.post('/auth/code/verify', { email, code })).user.email, email)
    await assertRefused(api.nobody.send('POST', '/auth/code/verify', { email, code }), 400, 'wrong_code')

    const account = await api.signIn(email)
    assert.equal((await account.patch('/me', { displayName: ' Day crew ' })).displayName, 'Day crew')
    await account.delete('/auth/session')
    await assertRefused(account.send('GET', '/me'), 401, 'signed_out')
  })

  it('creates a station once, with its creator as admin and its default recipients', async () => {
    const { account, station, list } = await api.newStation({ recipients: [{ email: 'Desk@example.com' }] })
    await api.newStation({ account, id: station.id })

    assert.deepEqual((await account.get('/stations')).items, [station])
    assert.deepEqual([station.role, station.joinCode.length, station.magneticDeclinationDeg], ['admin', 8, null])
    assert.doesNotMatch(JSON.stringify(station), /skyline|hash/i)
    const [{ email, isDefault }, ...others] = await list('recipients')
    assert.deepEqual([email, isDefault, others], ['desk@example.com', true, []])
  })

  it('lets crew in by passcode, without the code or an admin’s rights', async () => {
    const admin = await api.newStation()
    const account = await api.signIn()
    await assertRefused(account.send('GET', `${admin.path}/sites`), 404, 'not_a_member')

    const crew = await api.newCrew(admin, account)
    assert.deepEqual([crew.station.role, crew.station.joinCode], ['crew', undefined])
    assert.equal((await crew.send('GET', '/changes')).body.station.joinCode, undefined)
    await assertRefused(crew.send('PATCH', '', { name: 'Mine' }), 403, 'forbidden')
  })

  it('answers 423 to the right passcode after five wrong ones, for that account alone', async () => {
    const admin = await api.newStation()
    const account = await api.signIn()
    for (let tries = 0; tries < 5; tries++) await assertRefused(join(account, admin, 'wrong'), 403, 'wrong_passcode')

    const { lockedUntil } = await assertRefused(join(account, admin, PASSCODE), 423, 'join_locked')
    assert.equal(Math.round((Date.parse(lockedUntil) - Date.now()) / 60_000), 15)
    assert.equal((await join(await api.signIn(), admin, PASSCODE)).status, 200)
  })

  it('keeps a removed member out until the passcode changes, and keeps the others in', async () => {
    const admin = await api.newStation()
    const [removed, kept] = [await api.newCrew(admin), await api.newCrew(admin)]
    await admin.remove('memberships', { id: removed.station.membershipId })
    await assertRefused(removed.send('GET', '/changes'), 404, 'not_a_member')
    await assertRefused(join(removed.account, admin, PASSCODE), 403, 'removed_member')

    assert.equal((await admin.send('PUT', '/passcode', { passcode: 'rooftop-42' })).body.passcodeVersion, 2)
    await assertRefused(join(removed.account, admin, PASSCODE), 403, 'wrong_passcode')
    assert.equal((await join(removed.account, admin, 'rooftop-42')).status, 200)
    assert.deepEqual(await kept.list('sites'), [])
  })

  it('lets the last admin leave only once there is another', async () => {
    const admin = await api.newStation()
    const crew = await api.newCrew(admin)
    const leave = () => admin.send('DELETE', `/memberships/${admin.station.membershipId}`)
    await assertRefused(leave(), 409, 'last_admin')

    await admin.send('PATCH', `/memberships/${crew.station.membershipId}`, { role: 'admin' })
    assert.equal((await leave()).status, 204)
    const { items } = (await crew.send('GET', '/memberships')).body
    assert.deepEqual(
      items.map(({ email, role }) => [email, role]),
      [[crew.account.user.email, 'admin']]
    )
  })
}
