import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import argon2 from '@node-rs/argon2'

import { assertRefused, countStatuses } from '../../test/support/answers.js'
import { PASSCODE, times } from '../../test/support/scenario.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer()
after(() => server.close())

const join = (account, code, passcode) => account.send('POST', '/stations/join', { code, passcode })

it('checks at most five passcodes for 20 wrong joins sent at once, and admits nobody', async ({ mock }) => {
  const admin = await server.newStation()
  const account = await server.signIn()
  const checks = mock.method(argon2, 'verify')

  assert.deepEqual(await countStatuses(times(20, (n) => join(account, admin.station.joinCode, `wrong-${n}`))), {
    403: 5,
    423: 15
  })
  assert.equal(checks.mock.callCount(), 5)
  assert.equal((await admin.send('GET', '/memberships')).body.items.length, 1)
})

it('answers an unknown code as it does a wrong passcode, lock and all', async () => {
  const { station } = await server.newStation()
  const account = await server.signIn()
  for (let tries = 0; tries < 6; tries++) {
    const [unknown, wrong] = [await join(account, 'AAAAAAAA', PASSCODE), await join(account, station.joinCode, 'wrong')]
    assert.deepEqual([unknown.status, unknown.body.error], [wrong.status, wrong.body.error])
  }
})

it('lifts the lock after 15 minutes', async () => {
  const { station } = await server.newStation()
  const account = await server.signIn()
  await Promise.all(times(5, () => join(account, station.joinCode, 'wrong')))
  await server.letTimePass('14 minutes')
  await assertRefused(join(account, station.joinCode, PASSCODE), 423, 'join_locked')
  await server.letTimePass('1 minute')
  assert.equal((await join(account, station.joinCode, PASSCODE)).status, 200)
})

it('pauses joining after 30 failures in an hour, until the passcode changes', async () => {
  const admin = await server.newStation()
  const { joinCode } = admin.station
  for (const account of await Promise.all(times(6, () => server.signIn())))
    await Promise.all(times(5, () => join(account, joinCode, 'wrong')))
  const newcomer = await server.signIn()
  await assertRefused(join(newcomer, joinCode, PASSCODE), 423, 'join_locked')

  await admin.send('PUT', '/passcode', { passcode: 'rooftop-42' })
  assert.equal((await join(newcomer, joinCode, 'rooftop-42')).status, 200)
})

it('does not let a removed member back when the same passcode is set again', async () => {
  const admin = await server.newStation()
  const crew = await server.newCrew(admin)
  await admin.remove('memberships', { id: crew.station.membershipId })
  await admin.send('PUT', '/passcode', { passcode: PASSCODE })
  await assertRefused(join(crew.account, admin.station.joinCode, PASSCODE), 403, 'removed_member')
})

it('keeps one admin when the last two leave at the same moment', async () => {
  const admin = await server.newStation()
  const [deputy] = [await server.newCrew(admin), await server.newCrew(admin)]
  await admin.send('PATCH', `/memberships/${deputy.station.membershipId}`, { role: 'admin' })

  const leaving = [admin, deputy].map(({ send, station }) => send('DELETE', `/memberships/${station.membershipId}`))
  assert.deepEqual(await countStatuses(leaving), { 204: 1, 409: 1 })
})

it('changes only the given fields of a station, and keeps a declination of 0', async () => {
  const admin = await server.newStation()
  await admin.send('PATCH', '', { magneticDeclinationDeg: 0 })
  const { body } = await admin.send('PATCH', '', { name: 'Metro 5' })
  assert.deepEqual([body.name, body.magneticDeclinationDeg], ['Metro 5', 0])
})
