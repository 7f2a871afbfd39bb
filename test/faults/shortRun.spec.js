import assert from 'node:assert/strict'
import { it } from 'node:test'

import { runFaults } from './run.js'

it('loses and doubles nothing in a short run under every kind of fault', { timeout: 300_000 }, async () => {
  const { problems, faults, deliveredMessages } = await runFaults({ seed: 'short', operations: 800 })
  assert.deepEqual(problems, [])
  assert.deepEqual(
    Object.keys(faults).filter((name) => faults[name] === 0),
    []
  )
  assert.ok(deliveredMessages > 0)
})
