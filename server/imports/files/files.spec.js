import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { describe, it } from 'node:test'

import { zipSync } from 'fflate'

import { LIMITS, SETUP_KINDS } from '@mastline/core'

import { writeCsv } from '../../exports/csv.js'
import { kml, placemark, preview, valuesOf, verdicts, workbook } from '../fixtures/files.js'

const fixture = (path) => readFileSync(new URL(`../fixtures/${path}`, import.meta.url))
const rounded = (value) => (typeof value === 'number' ? Number(value.toFixed(6)) : value)

const WORKBOOK = await workbook({
  Cover: [['Engineering lists']],
  Sheet2: [['Spring survey'], [], ['Name', 'Lat', 'Lon', 'Height (m)'], ['Ridge', 40.1 + 0.2, -75.25, 9.144]],
  Sheet3: [
    ['Truck', 'Mast (ft)'],
    [7, 42]
  ],
  Sheet4: [
    ['Email', 'Default'],
    ['rx@example.com', true]
  ]
})

describe('model-labelled files', () => {
  for (const { file, note, sites, refusedRows } of JSON.parse(fixture('sites.json'))) {
    it(`${file}: ${note}`, async () => {
      const { rows, questions } = await preview('sites', fixture(file))
      const records = rows.flatMap(({ record }) => record ?? [])
      assert.deepEqual([records.length, rows.length - records.length, questions], [sites.length, refusedRows, []])
      sites.forEach((site, index) => {
        for (const field of Object.keys(site)) assert.deepEqual(rounded(records[index][field]), site[field])
      })
    })
  }
})

it('reads the UTF-16 that Excel saves as Unicode text', async () => {
  assert.deepEqual(valuesOf(await preview('units', Buffer.from('\ufeffName\r\nCamión', 'utf16le')), 'name'), ['Camión'])
})

describe('workbooks', () => {
  it('opens the sheet that holds the kind', async () => {
    const [sites, units, recipients] = await Promise.all(
      ['sites', 'units', 'recipients'].map((kind) => preview(kind, WORKBOOK))
    )
    assert.deepEqual(sites.sheets, ['Cover', sites.sheet, units.sheet, recipients.sheet])
    assert.deepEqual(
      [sites.rows[0].line, ...valuesOf(sites, 'lat'), ...valuesOf(sites, 'antennaHeightM')],
      [4, 40.3, 9.144]
    )
    assert.deepEqual([...valuesOf(units, 'name'), ...valuesOf(recipients, 'isDefault')], ['7', true])
  })

  it('opens the sheet that the user names', async () => {
    assert.deepEqual(valuesOf(await preview('units', WORKBOOK, { sheet: 'Sheet2' }), 'name'), ['Ridge'])
    await assert.rejects(preview('units', WORKBOOK, { sheet: 'Fleet' }), /no sheet named “Fleet”/)
  })

  it('reads an angle that Excel has kept as hours', async () => {
    const hours = (value) => ({ value: value / 24, type: Number, format: '[h]:mm:ss' })
    const answer = await preview(
      'sites',
      await workbook({
        Sites: [
          ['Name', 'Lat', 'Lon (W)'],
          ['Ridge', hours(40.5), hours(75.25)]
        ]
      })
    )
    assert.deepEqual([...valuesOf(answer, 'lat'), ...valuesOf(answer, 'lon')], [40.5, -75.25])
  })
})

describe('map files', () => {
  it('reads descriptions as text, and data fields by their names', async () => {
    const more = `<description><![CDATA[<b>Gate</b> code<br>Ask&nbsp;first]]></description>
      <ExtendedData><Data name="Height (ft)"><value>100</value></Data><Data name="Lat"><value>1</value></Data></ExtendedData>`
    const { rows, columns } = await preview('sites', `\n${kml(placemark('R &amp; D', '-75.25, 40.5, 300', more))}`)
    const { name, lat, antennaHeightM, notes } = rows[0].record
    assert.deepEqual([name, lat, antennaHeightM, notes, columns], ['R & D', 40.5, 30.48, 'Gate code\nAsk first', []])
  })

  it('neither cuts a coordinate at a decimal comma nor drops a bad point', async () => {
    const points = '<wpt lat="40,5" lon="-75,25"><name>A</name></wpt><wpt lon="-75"><name>B</name></wpt><trk/>'
    const answer = await preview('sites', `<gpx>${points}</gpx>`)
    assert.deepEqual(
      [valuesOf(answer, 'lat')[0], ...verdicts(answer)],
      [40.5, 'add', 'refuse position', 'refuse not_a_point']
    )
    assert.deepEqual(verdicts(await preview('sites', kml(placemark('A', '-75,25,40,5')))), ['refuse position'])
  })

  it('holds only sites', () => assert.rejects(preview('units', fixture('sites/earth.kmz')), /holds sites, not units/))
})

describe('refusing a file', () => {
  const point = placemark('A', '-75,40')
  for (const [what, content, code, message] of [
    ['no bytes', Buffer.alloc(0), 'unreadable_file', /is empty/],
    ['only separators', ',,\n,,\n', 'unreadable_file', /is empty/],
    ['only a header', 'Name,Lat,Lon\n', 'unreadable_file', /only headings/],
    ['prose', 'Please find the list attached', 'unreadable_file', /No positions/],
    ['a photo', Buffer.from('ffd8ffe000104a464946', 'hex'), 'unreadable_file', /is a picture/],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unreadable_file', /Save it as .xlsx/],
    ['another archive', zipSync({ 'content.xml': Buffer.from('<a/>') }), 'unreadable_file', /another kind/],
    ['a cut-off workbook', WORKBOOK.subarray(0, -40), 'unreadable_file', /cut off/],
    ['a cut-off KML file', kml(point).replace('</Document></kml>', ''), 'unreadable_file', /cut off/],
    ['a CSV file cut off in quotes', 'Name,Lat,Lon\nA,40,-75\n"B', 'unreadable_file', /line 3/],
    ['one row too many', 'A,40.1,-75.1\n'.repeat(LIMITS.import.rows + 1), 'too_large', /5,000 rows/],
    ['one point too many', kml(point.repeat(LIMITS.import.rows + 1)), 'too_large', /5,000 rows/],
    ['too many columns', `Name,Lat,Lon${',More'.repeat(200)}\nA,40,-75`, 'too_large', /200 columns/],
    [
      'too much when unpacked',
      zipSync({ 'doc.kml': Buffer.alloc(LIMITS.import.unpackedBytes + 1) }, { level: 1 }),
      'too_large',
      /25 MB/
    ]
  ]) {
    it(`names the cause for ${what}`, () => assert.rejects(preview('sites', content), { code, message }))
  }

  for (const kind of SETUP_KINDS) {
    it(`takes no record from an unfilled template of ${kind}`, () =>
      assert.rejects(preview(kind, Buffer.from(writeCsv([], kind))), /only headings/))
  }
})
