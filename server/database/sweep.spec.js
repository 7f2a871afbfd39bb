import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { sweepExpired } from './sweep.js'
import { newEmail } from '../../test/support/scenario.js'
import { startTestServer } from '../../test/support/server.js'

const server = await startTestServer()
after(() => server.close())

async function tablesWithRowsAfterSweep() {
  await sweepExpired(server.db)
  const found = []
  for (const table of await server.expiringTables())
    if (await server.db.row(`SELECT 1 FROM ${table}`)) found.push(table)
  return found
}

it('removes codes, challenges, counters and sessions once they have expired, and not before', async () => {
  const account = await server.signIn()
  await account.send('POST', '/stations/join', { code: 'AAAAAAAA', passcode: 'wrong' })
  await server.nobody.post('/auth/code/request', { email: newEmail() })
  await server.nobody.post('/auth/passkey/request', {})
  assert.deepEqual(await tablesWithRowsAfterSweep(), await server.expiringTables())

  await server.letTimePass('2 days')
  assert.deepEqual(await tablesWithRowsAfterSweep(), ['sessions'])
  await server.letTimePass('180 days')
  assert.deepEqual(await tablesWithRowsAfterSweep(), [])
})
