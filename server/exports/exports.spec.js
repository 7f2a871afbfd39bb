import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'
import Papa from 'papaparse'

import { recordSchemas } from '@mastline/core'

import { writeCsv } from './csv.js'
import { writeKml } from './kml.js'
import { previewImport } from '../imports/preview.js'

const FRAGILE = [
  '=1+1',
  '+1',
  '-2',
  '@SUM(A1)',
  '007',
  '1-2',
  '1E5',
  '3/4',
  '12:30',
  'Mar 4',
  '50%',
  'TRUE',
  "'quoted'"
]
const CONFUSING = [
  '<b>&',
  ']]>',
  '&amp;',
  'Name',
  'Total',
  '* Spare',
  'n/a',
  'NAD27',
  '40.1, -75.2',
  'a@example.com',
  'Peñón',
  '📡',
  'sep=;',
  ...'",;|\t\n '
]

const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGILE, ...CONFUSING), maxLength: 3 }),
  fc.string({ unit: 'binary', maxLength: 12 })
)
const heightUpTo = (metres) => fc.nat(metres * 1000).map((thousandths) => thousandths / 1000)
const degrees = (limit) =>
  fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => Number(value.toFixed(15)) + 0)
const email = fc.stringMatching(/^[a-z+_'-]{0,3}[a-z\d]{1,5}@example\.com$/)

const VALUES = {
  sites: {
    name: text,
    lat: degrees(90),
    lon: degrees(180),
    antennaHeightM: fc.option(heightUpTo(9000)),
    operatorName: text,
    operatorPhone: fc.constantFrom(null, '+12155550142', '+442079460958'),
    recipientEmails: fc.array(email, { maxLength: 3 }),
    notes: text,
    active: fc.boolean()
  },
  units: { name: text, mastHeightM: fc.option(heightUpTo(100)), notes: text },
  recipients: { email, label: text, isDefault: fc.boolean() }
}

const station = (kind) =>
  fc.uniqueArray(
    fc
      .record({ id: fc.uuid(), ...VALUES[kind] })
      .filter((values) => recordSchemas[kind].safeParse(values).success)
      .map((values) => ({ id: values.id, ...recordSchemas[kind].parse(values) })),
    { minLength: 1, maxLength: 6, comparator: (one, other) => one.id === other.id || (one.email ?? 0) === other.email }
  )

const withoutId = ({ id, ...values }) => values

for (const [kind, write] of [
  ['sites', writeCsv],
  ['units', writeCsv],
  ['recipients', writeCsv],
  ['sites', writeKml]
]) {
  it(`any ${kind} from ${write.name} come into an empty station the same, and change nothing in their own`, () =>
    fc.assert(
      fc.asyncProperty(station(kind), async (stored) => {
        const bytes = Buffer.from(write(stored, kind))
        const fresh = await previewImport({ bytes, kind })
        assert.deepEqual(
          fresh.rows.map(({ record, problems }) => (record ? withoutId(record) : problems)),
          stored.map(withoutId)
        )
        assert.deepEqual(fresh.questions, [])

        const again = await previewImport({ bytes, kind, stored })
        assert.deepEqual(
          again.rows.map(({ action }) => action),
          stored.map(() => 'same')
        )
      }),
      { seed: Number(process.env.SEED ?? 4004), numRuns: Number(process.env.RUNS ?? 100) }
    ))
}

it('keeps as text what a spreadsheet would run or convert, and leaves numbers and plain names alone', () => {
  const sites = [...FRAGILE, 'Live 7'].map((name) => ({ name, lon: -75.25, operatorPhone: '+12155550142' }))
  const { data } = Papa.parse(writeCsv(sites, 'sites'), { header: true, skipEmptyLines: true })
  assert.deepEqual(
    data.map((row) => row.Name),
    [...FRAGILE.map((name) => `'${name}`), 'Live 7']
  )
  assert.deepEqual([data[0].Longitude, data[0].Phone], ['-75.25', "'+12155550142"])
})

it('exports an empty list as its header', () => {
  assert.equal(writeCsv([], 'units'), '\ufeffName,Mast height (m),Notes,Mastline ID\r\n')
})
