import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { preview, valuesOf, verdicts, workbook } from '../fixtures/files.js'

/** Sites that differ only in their last cells. */
const sitesWith = (header, cells, options) =>
  preview(
    'sites',
    [`Name\tLat\tLon\t${header}`, ...cells.map((cell, index) => `Site ${index}\t40.${index}\t-75.5\t${cell}`)].join(
      '\n'
    ),
    options
  )

describe('heights', () => {
  it('takes the unit from the cell, then its column, then the header', async () => {
    const answer = await sitesWith('Height (ft)\tUnit', ['10 m\tft', '10\tm', '1,000', 'n/a'])
    assert.deepEqual([valuesOf(answer, 'antennaHeightM'), answer.questions], [[10, 10, 304.8, null], []])
  })

  it('shows a bare height in the likelier unit and asks', async () => {
    const guessed = await sitesWith('Height', ['100'])
    assert.deepEqual(
      [valuesOf(guessed, 'antennaHeightM'), guessed.questions],
      [[30.48], [{ topic: 'heightUnit', guess: 'ft' }]]
    )
    const told = await sitesWith('Height', ['100'], { heightUnit: 'm' })
    assert.deepEqual([valuesOf(told, 'antennaHeightM'), told.questions], [[100], []])
  })

  it('reads 9,144 by the decimal mark of the other numbers', async () => {
    assert.deepEqual(valuesOf(await preview('units', 'Name;Mast (m)\nA;12,8\nB;9,144'), 'mastHeightM'), [12.8, 9.144])
  })

  it('does not guess at 1.017 in a workbook that holds decimal commas as text', async () => {
    const withOther = async (other) =>
      preview(
        'units',
        await workbook({
          Units: [
            ['Name', 'Mast (m)'],
            ['A', other],
            ['B', '1.017']
          ]
        })
      )
    assert.deepEqual(verdicts(await withOther('12,8')), ['add', 'refuse mastHeight'])
    assert.deepEqual(valuesOf(await withOther(12.8), 'mastHeightM'), [12.8, 1.017])
  })
})

describe('phones', () => {
  it('asks once for the country of local numbers', async () => {
    const answer = await sitesWith('Phone', ['(215) 555-0142', '12155550143', '0044 20 7946 0958'])
    assert.deepEqual(answer.questions, [{ topic: 'phoneCountry', guess: 'US', sample: '(215) 555-0142' }])
    assert.deepEqual(valuesOf(answer, 'operatorPhone'), ['+12155550142', '+12155550143', '+442079460958'])
  })

  it('imports a site without its unusable phone', async () => {
    const answer = await sitesWith('Tel.', ['030 901820', '4.93090E+10', 'ask the desk'], { phoneCountry: 'DE' })
    assert.deepEqual([verdicts(answer), answer.questions], [['add', 'add phone', 'add phone'], []])
    assert.deepEqual(valuesOf(answer, 'operatorPhone'), ['+4930901820', null, null])
  })
})

describe('datums', () => {
  it('leaves a NAD27 row unticked', async () => {
    const answer = await sitesWith('Datum', ['27', 'NAD-27', '83', 'n/s'])
    assert.deepEqual(verdicts(answer), ['add unticked nad27', 'add unticked nad27', 'add', 'add'])
  })

  it('sees the mark in a title, a header or the position', async () => {
    for (const text of [
      'Sites (NAD 1927)\nName,GPS\nA,40.1 -75.1',
      'Name,Lat_NAD27,Lon_NAD27\nA,40.1,-75.1',
      'A\t40.1, -75.1 (NAD27)'
    ]) {
      assert.deepEqual(verdicts(await preview('sites', text)), ['add unticked nad27'], text)
    }
  })
})

it('reads a blank among ticks as no, and among words as nothing said', async () => {
  assert.deepEqual(valuesOf(await sitesWith('Active', ['x', '']), 'active'), [true, false])
  assert.deepEqual(valuesOf(await sitesWith('Status', ['Inactive', '']), 'active'), [false, true])
})

it('refuses a row with its line, its label and each cause', async () => {
  const answer = await preview(
    'sites',
    `Name,Lat,Lon,Height (m),Emails\n\nA,40.1,,,\nB,4.01E+01,-75.1,,\n,40.1,-75.1,9001,\nD,40.1,-75.1,tall,rx@example\n`
  )
  assert.deepEqual(verdicts(answer), [
    'refuse position',
    'refuse position',
    'refuse name antennaHeight',
    'refuse antennaHeight recipientEmails'
  ])
  assert.deepEqual(
    answer.rows.map(({ line, label }) => `${line} ${label}`),
    ['3 A', '4 B', '5 40.1', '6 D']
  )
  assert.equal(answer.rows[3].problems[0].message, '“tall”: Enter a height like 120 m or 394 ft')
})

it('does not take seconds for missing minutes', async () => {
  const answer = await preview('sites', 'Site,Lat deg,Lat min,Lat sec,Lon\nA,40,,30,-75.1')
  assert.deepEqual(verdicts(answer), ['refuse position'])
})
