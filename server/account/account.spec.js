import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { shotsFromColumns } from '@mastline/core'

import { assertRefused } from '../../test/support/answers.js'
import { shotAt } from '../../test/support/scenario.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer()
after(() => server.close())

it('ends the sessions and passkeys of a deleted account, and leaves its shots unnamed', async () => {
  const { admin, site } = await server.stationWithSite()
  const crew = await server.newCrew(admin)
  const { id, email } = crew.account.user
  const otherPhone = await server.signIn(email)
  await server.db.rows(`INSERT INTO passkeys (user_id, credential_id, public_key, counter) VALUES ($1, 'key', '', 0)`, [
    id
  ])
  await crew.save('shots', shotAt(site))
  const { cursor } = (await admin.changes()).at(-1)

  await crew.account.delete('/me')
  await assertRefused(otherPhone.send('GET', '/me'), 401, 'signed_out')
  assert.deepEqual(await server.db.rows('SELECT id FROM passkeys'), [])
  const [{ shots, people }] = await admin.changes(cursor)
  assert.deepEqual([shotsFromColumns(shots.saved)[0].userId, people[id]], [null, undefined])
  assert.deepEqual(await (await server.signIn(email)).get('/stations'), { items: [] })
})

it('keeps the account of a last admin while others remain', async () => {
  const admin = await server.newStation()
  await server.newCrew(admin)
  const { error } = await assertRefused(admin.account.send('DELETE', '/me'), 409, 'last_admin')
  assert.match(error.message, /^Metro 4 would have no admin/)
})

it("feeds a new display name to the user's stations", async () => {
  const admin = await server.newStation()
  const { cursor } = (await admin.changes()).at(-1)
  await admin.account.patch('/me', { displayName: 'Chief engineer' })
  assert.deepEqual(Object.values((await admin.changes(cursor))[0].people), ['Chief engineer'])
})
