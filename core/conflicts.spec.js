import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'

import { changedFields, reapplyEdit, siteSchema } from './index.js'

const BASE = siteSchema.parse({ name: 'North Ridge', lat: 40, lon: -75 })

it('latitude and longitude move together', () => {
  const merged = reapplyEdit('sites', { base: BASE, edited: { ...BASE, lat: 41 }, newer: { ...BASE, lon: -76 } })
  assert.deepEqual([merged.lat, merged.lon], [41, -75])
  assert.deepEqual(changedFields('sites', BASE, merged), ['position'])
})

it("an edit keeps all that its author changed, and all of a colleague's other changes", () => {
  const changes = fc.record(
    {
      name: fc.constantFrom('A', 'B'),
      antennaHeightM: fc.nat(900),
      recipientEmails: fc.array(fc.emailAddress(), { minLength: 1, maxLength: 2 }),
      active: fc.constant(false)
    },
    { requiredKeys: [] }
  )
  const property = fc.property(changes, changes, (mine, theirs) => {
    const merged = reapplyEdit('sites', { base: BASE, edited: { ...BASE, ...mine }, newer: { ...BASE, ...theirs } })
    assert.deepEqual(merged, { ...BASE, ...theirs, ...mine })
  })
  fc.assert(property, { seed: 1 })
})
