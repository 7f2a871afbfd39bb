import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, it } from 'node:test'

import { LIMITS, recordSchemas } from '@mastline/core'

import { preview, valuesOf, verdicts } from '../fixtures/files.js'

const storedAs = (kind, values) => ({
  id: randomUUID(),
  ...recordSchemas[kind].parse(values),
  updatedAt: '2026-03-01T10:00:00.000Z'
})
const times = (length, make) => Array.from({ length }, (_, index) => make(index))

const RIDGE = storedAs('sites', { name: 'Ridge', lat: 40, lon: -75, antennaHeightM: 100, notes: 'Steerable' })
const TOWERS = [40.1, 40.2].map((lat) => storedAs('sites', { name: 'Water Tower', lat, lon: -75 }))

const sites = (rows, stored, options) => preview('sites', `Name,Lat,Lon\n${rows.join('\n')}`, options, stored)

describe('importing again', () => {
  it('lists what changes, and leaves alone what the file lacks or leaves blank', async () => {
    const { rows } = await preview('sites', 'Name,Lat,Lon,Notes\nRIDGE,40.0002,-75,', {}, [RIDGE])
    assert.deepEqual(rows[0].record, { ...RIDGE, name: 'RIDGE', lat: 40.0002 })
    assert.deepEqual(rows[0].changes, [
      { field: 'name', from: 'Ridge', to: 'RIDGE' },
      { field: 'position', from: { lat: 40, lon: -75 }, to: { lat: 40.0002, lon: -75 } }
    ])
    assert.equal(rows[0].ticked, true)
  })

  it('takes a spreadsheet’s rounding for no change', async () => {
    assert.deepEqual(
      verdicts(await preview('sites', 'Name,Lat,Lon,Height (ft)\nRidge,40.0000004,-75,328.1', {}, [RIDGE])),
      ['same']
    )
  })

  it('renames and clears by exported id', async () => {
    const { rows } = await preview('sites', `Name,Lat,Lon,Notes,ID\nCrest,40,-75,,${RIDGE.id}`, {}, [RIDGE])
    assert.deepEqual(rows[0].record, { ...RIDGE, name: 'Crest', notes: '' })
  })

  it('adds a row that was copied along with its id', async () => {
    const answer = await preview('sites', `Name,Lat,Lon,ID\nNew,40.3,-75,${RIDGE.id}\nRidge,40,-75,${RIDGE.id}`, {}, [
      RIDGE
    ])
    assert.deepEqual(verdicts(answer), ['add', 'same'])
    assert.notEqual(answer.rows[0].record.id, RIDGE.id)
  })

  it('tells sites of one name apart by position', async () => {
    const answer = await sites(['Water Tower,40.2,-75', 'Water Tower,40.3,-75', 'Water Tower,40.1001,-75'], TOWERS)
    assert.deepEqual(verdicts(answer), ['same', 'add same_name', 'update'])
    assert.deepEqual(
      [answer.rows[2].record.id, answer.rows[0].record.id],
      TOWERS.map(({ id }) => id)
    )
  })

  it('moves a site only by a name unique on both sides, and then unticked', async () => {
    assert.deepEqual(verdicts(await sites(['Ridge,40.01,-75'], [RIDGE])), ['update unticked moved'])
    assert.deepEqual(verdicts(await sites(['Ridge,40.01,-75', 'Ridge,40.02,-75'], [RIDGE])), [
      'add same_name',
      'add same_name'
    ])
  })

  it('unticks a repeated row, and points out a new name at a known place', async () => {
    const answer = await sites(['Ridge,40,-75', 'Ridge,40,-75', 'Crest,40.0001,-75'], [RIDGE])
    assert.deepEqual(verdicts(answer), ['same', 'add unticked repeated', 'add nearby'])
  })

  it('keeps an address on the list once', async () => {
    const [desk, weather] = ['rx', 'wx'].map((name) => storedAs('recipients', { email: `${name}@example.com` }))
    const text = `Email,Name,Mastline ID\nwx@example.com,,${desk.id}\nnew@example.com,A,\nNEW@example.com,B,\n`
    const answer = await preview('recipients', text, {}, [desk, weather])
    assert.deepEqual(verdicts(answer), ['refuse email', 'add', 'add unticked repeated'])
    assert.equal(answer.rows[1].record.id, answer.rows[2].record.id)
  })
})

describe('far positions', () => {
  const rows = ['A,40.1,-75.1', 'B,40.2,75.2', 'C,-75.3,40.3', 'D,40.4,-75.4', 'E,51.5,-0.1', 'F,0,0']

  it('offers the repair that brings a row near the others', async () => {
    const answer = await sites(rows)
    assert.deepEqual(verdicts(answer), [
      'add',
      'add unticked far',
      'add unticked far',
      'add',
      'add far',
      'add unticked zero_position'
    ])
    assert.deepEqual(
      answer.rows.flatMap(({ suggestion }) => suggestion ?? []),
      [
        { lat: 40.2, lon: -75.2, fix: 'sign' },
        { lat: 40.3, lon: -75.3, fix: 'swap' }
      ]
    )
  })

  it('doubts a whole file by the station, else by the phone', async () => {
    const flipped = ['A,40.1,75.1', 'B,40.2,75.2']
    for (const answer of [
      await sites(flipped, [RIDGE], { near: { lat: 40, lon: 75 } }),
      await sites(flipped, [], { near: RIDGE })
    ]) {
      assert.deepEqual(
        answer.rows.map(({ suggestion }) => suggestion.lon),
        [-75.1, -75.2]
      )
    }
  })

  it('repairs the chosen lines before matching', async () => {
    assert.deepEqual(verdicts(await sites(['Ridge,40,75', 'B,40.2,75.2'], [RIDGE], { fixLines: [2] })), [
      'same',
      'add unticked far'
    ])
  })

  it('offers the swap for a latitude out of range', async () => {
    assert.deepEqual((await sites(['A,-122.3,47.6'])).rows[0].suggestion, { lat: 47.6, lon: -122.3, fix: 'swap' })
    assert.deepEqual(valuesOf(await sites(['A,-122.3,47.6'], [], { fixLines: [2] }), 'lat'), [47.6])
  })
})

describe('limits', () => {
  it('refuses the rows that the station has no room for', async () => {
    const stored = times(LIMITS.perStation.units - 1, (index) => storedAs('units', { name: `Live ${index}` }))
    assert.deepEqual(verdicts(await preview('units', 'Sat 1\nSat 2\nLive 7', {}, stored)), [
      'add',
      'refuse limit_reached',
      'same'
    ])
  })

  it('counts the defaults that the same file takes away', async () => {
    const stored = times(LIMITS.addresses, (index) =>
      storedAs('recipients', { email: `desk${index}@example.com`, isDefault: true })
    )
    const text = 'Email,Default\nrx@example.com,yes\nwx@example.com,yes\ndesk0@example.com,no'
    assert.deepEqual(verdicts(await preview('recipients', text, {}, stored)), ['add', 'refuse limit_reached', 'update'])
  })
})
