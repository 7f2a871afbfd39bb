import assert from 'node:assert/strict'
import { it } from 'node:test'

import { asBytes, kml } from './fixtures/files.js'
import { createPreviewPool } from './previewPool.js'

const UNITS = { kind: 'units', bytes: asBytes('Live 1') }

function poolFor(test, budget) {
  const pool = createPreviewPool(budget)
  test.after(pool.close)
  return pool
}

it('gives up on a file at the deadline', (test) =>
  assert.rejects(poolFor(test, { deadlineMs: 1 }).previewJson(UNITS), { code: 'too_large' }))

it('refuses a file that fills its memory, and then reads the next', async (test) => {
  const pool = poolFor(test, { memoryMb: 48, deadlineMs: 120_000 })
  await assert.rejects(pool.previewJson({ kind: 'sites', bytes: asBytes(kml('<a/>'.repeat(300_000))) }), {
    code: 'too_large'
  })
  assert.equal(JSON.parse(await pool.previewJson(UNITS)).rows[0].label, 'Live 1')
})
