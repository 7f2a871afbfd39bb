import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'

import { SHOT_COLUMNS, shotsFromColumns, shotsToColumns } from './shotColumns.js'

it('gives back any shots from their columns, after a trip through JSON', () => {
  const value = fc.constantFrom(null, 0, 89.8, '', 'one', 'other')
  const shot = fc.record(Object.fromEntries(SHOT_COLUMNS.map((field) => [field, value])), { noNullPrototype: true })
  fc.assert(
    fc.property(fc.array(shot), (shots) =>
      assert.deepEqual(shotsFromColumns(JSON.parse(JSON.stringify(shotsToColumns(shots)))), shots)
    ),
    { seed: 1 }
  )
})
