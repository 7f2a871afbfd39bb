import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'

import {
  fieldProblems,
  joinSchema,
  messageDraftSchema,
  newStationSchema,
  shotReportSchema,
  siteSchema
} from './index.js'

const SITE = { name: 'North Ridge', lat: 40, lon: -75 }
const STATION = { id: crypto.randomUUID(), name: 'Metro 4', passcode: 'skyline77' }

const problemsOf = (schema, input) => fieldProblems(schema.safeParse(input).error?.issues ?? [])
const addresses = (count) => Array.from({ length: count }, (_, index) => `desk${index}@example.com`)

const EDGES = [
  [siteSchema, SITE, 'lat', [-90, 0, 90], [90.01, NaN, '40', null]],
  [siteSchema, SITE, 'lon', [-180, 0, 180], [-180.01, Infinity]],
  [siteSchema, SITE, 'name', ['x'.repeat(60)], [' ', 'x'.repeat(61)]],
  [siteSchema, SITE, 'operatorPhone', ['', '+44 20 7946 0958', '0044 20 7946 0958'], ['215 555 0142', '+1 215']],
  [newStationSchema, STATION, 'name', ['M4', 'x'.repeat(60)], ['M', 'x'.repeat(61)]],
  [newStationSchema, STATION, 'passcode', ['x'.repeat(6), 'x'.repeat(20)], ['x'.repeat(5), 'x'.repeat(21)]],
  [messageDraftSchema, {}, 'toEmails', [addresses(1), addresses(20)], [[], addresses(21)]],
  [messageDraftSchema, { toEmails: addresses(1) }, 'note', ['x'.repeat(280)], ['x'.repeat(281)]],
  [shotReportSchema, { outcome: 'success' }, 'quality', [null, 1, 5], [0, 6, 2.5]],
  [shotReportSchema, { outcome: 'failed' }, 'failureReason', ['no_signal'], [null, 'rain']]
]

it('each field takes its limits and refuses what lies past them', () => {
  for (const [schema, others, field, good, bad] of EDGES) {
    const refused = (value) => Object.keys(problemsOf(schema, { ...others, [field]: value }))
    for (const value of good) assert.deepEqual(refused(value), [], `${field}: ${value}`)
    for (const value of bad) assert.deepEqual(refused(value), [field], `${field}: ${value}`)
  }
})

it('a success drops the reason that was chosen before it', () => {
  assert.equal(shotReportSchema.parse({ outcome: 'success', failureReason: 'other' }).failureReason, null)
})

it('a join code ignores case, spaces and dashes', () => {
  assert.deepEqual(joinSchema.parse({ code: ' acde – 3467', passcode: 'skyline77 ' }), {
    code: 'ACDE3467',
    passcode: 'skyline77'
  })
})

it('a site that has been through its schema goes through again unchanged, with its name on one line', () => {
  const text = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom('\r', '\n', '\0', ' ', 'a'))
  })
  const property = fc.property(text, text, (name, notes) => {
    const { data: site } = siteSchema.safeParse({ ...SITE, name, notes })
    fc.pre(Boolean(site))
    assert.deepEqual(siteSchema.parse(site), site)
    assert.doesNotMatch(site.name, /[\r\n\0]/)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})
