import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { preview, valuesOf, verdicts } from '../fixtures/files.js'

const asked = ({ questions }) => questions.map(({ topic, field, guess }) => [field ?? topic, guess])

describe('a site at 40.5 N, 75.25 W is read with no question from', () => {
  for (const [layout, text] of Object.entries({
    'titles, a footnote and a total':
      'Sites, spring\n# Exported today\n\nSITE NAME ,LAT.,LNG\nRidge,40.5,-75.25\nTotal,40.5,-75.25\n* Surveyed',
    'a repeated header and mixed line ends': 'Name,Lat,Lon\rRidge,40.5,-75.25\r\nName,Lat,Lon\n',
    'a separator line and decimal commas': 'sep=;\nTower;X;Y\nRidge;-75,25;40,5',
    'spaces before quotes': 'Name, Coordinates\n"Ridge", "40.5, -75.25"',
    'a table in Markdown': '```\n| Name | Lat | Lon |\n|---|---|---|\n| Ridge | 40.5 | -75.25 |\n```',
    'a hemisphere in the header': 'Name,North latitude,Longitude (°W)\nRidge,40.5,75.25',
    'a hemisphere in a row of units': 'Name,Lat,Lon\n,°N,°W\nRidge,40.5,75.25',
    'a header that explains the sign': 'Name,Lat (S is negative),Lon (W is negative)\nRidge,40.5,-75.25',
    'one column, longitude first': 'Name,Lon/Lat\nRidge,"-75.25, 40.5"',
    'a column of links': 'Name,Map\nRidge,"https://www.google.com/maps?q=40.5,-75.25"',
    'split columns with short headers': 'Site,Lat D,Lat M,Lat S,Lon D,Lon M,Lon S\nRidge,40.0,30.0,0,-75,15,0',
    'split columns headed by signs': "Site\tLat °\tLat '\tLon °\tLon '\nRidge\t40\t30\t-75\t15",
    'split columns with no axis named': 'Site,Deg,Min,Sec,N/S,Deg,Min,Sec,E/W\nRidge,40,30,0,N,75,15,0,W',
    'split columns under merged headers': 'Site,Latitude,,,,Longitude,,,\nRidge,40,30,0,N,75,15,0,W',
    'split columns under two header rows': ',Latitude,,,Longitude (W),,\nSite,D,M,S,D,M,S\nRidge,40,30,0,75,15,0',
    'split columns and no header': 'Ridge,40,30,0,N,75,15,0,W',
    'no header, a row number and a height': '1\tRidge\t80\t40.5000\t-75.2500',
    'no header, a title and decimal commas': 'Receive sites\n\nRidge;40,5;-75,25',
    'a spreadsheet’s number formats': 'Name,Lat,Lon\nRidge,4.05000E+01,(75.25)'
  })) {
    it(layout, async () => {
      const answer = await preview('sites', text)
      assert.deepEqual([verdicts(answer), answer.questions], [['add'], []])
      assert.deepEqual(
        ['name', 'lat', 'lon'].flatMap((field) => valuesOf(answer, field)),
        ['Ridge', 40.5, -75.25]
      )
    })
  }
})

describe('columns', () => {
  it('never takes ground elevation for antenna height', async () => {
    for (const top of ['Elevation', 'Ground height (m)', 'Height AMSL', 'Site height', 'Altitude']
      .map((header) => `Name,Lat,Lon,${header}`)
      .concat(',,,Ground\nName,Lat,Lon,Height', '')) {
      assert.deepEqual(
        valuesOf(await preview('sites', `${top}\nRidge,40.5,-75.25,300 m`), 'antennaHeightM'),
        [null],
        top
      )
    }
  })

  it('asks which column is the name, until the user says', async () => {
    const text = 'State,City,Call sign,Lat,Lon\nPA,Roxborough,KA21,40.5,-75.25'
    assert.deepEqual(asked(await preview('sites', text)), [['name', 1]])

    const answer = await preview('sites', text, { columns: { 2: 'name' } })
    assert.deepEqual([asked(answer), valuesOf(answer, 'name')], [[], ['KA21']])
    assert.deepEqual(answer.columns[1], { index: 1, header: 'City', sample: 'Roxborough', field: null })
  })

  it('asks when two columns could be the position, or none', async () => {
    const twice = await preview('sites', 'Name,TX Lat,TX Lon,RX Lat,RX Lon\nRidge,40.1,-75.1,40.5,-75.25')
    assert.deepEqual(asked(twice).flat(), ['lat', 1, 'lon', 2])
    assert.deepEqual(asked(await preview('sites', 'Ridge,40,04,-75,23')).flat(), ['lat', null, 'lon', null])
  })

  it('lets a chosen position column replace the guessed pair, and a column be left out', async () => {
    const answer = await preview('sites', 'Name\tLat\tLon\tSurvey\tNotes\nRidge\t40.1\t-75.1\t40.5 -75.25\tOld', {
      columns: { 3: 'position', 4: null }
    })
    assert.deepEqual([...valuesOf(answer, 'lat'), ...valuesOf(answer, 'notes')], [40.5, ''])
  })

  it('does not trust a row that a stray separator has shifted, or that is cut short', async () => {
    const shifted = await preview('sites', 'Name,Lat,Lon\nRidge,40,04,-75,23\n')
    assert.deepEqual(verdicts(shifted), ['refuse extra_cells'])
    const units = await preview('units', 'Name,Notes,Mast (m)\nLive 1,,\nLive, 2,,\nLiv')
    assert.deepEqual(verdicts(units), ['add', 'add unticked extra_cells', 'add unticked cut_off'])
  })
})

describe('units and recipients', () => {
  for (const text of [
    '• Live 1\n• Van',
    'Trucks\nLive 1\nVan',
    'Fleet list\n\nUnit #,Make\nLive 1,Ford\nVan,Ford',
    'Live 1\t42 ft\nVan\t12 m',
    'Live 1,Truck\nVan,Van'
  ]) {
    it(`finds both units in ${JSON.stringify(text)}`, async () => {
      assert.deepEqual(valuesOf(await preview('units', text), 'name'), ['Live 1', 'Van'])
    })
  }

  for (const text of [
    'Full name;E-mail Address\nDesk;RX@example.com\nWeather;wx@example.com',
    'Desk\trx@example.com\nWeather\twx@example.com',
    'Desk <rx@example.com>; "Weather" <wx@example.com>'
  ]) {
    it(`finds both recipients in ${JSON.stringify(text)}`, async () => {
      const answer = await preview('recipients', text)
      assert.deepEqual(valuesOf(answer, 'email'), ['rx@example.com', 'wx@example.com'])
      assert.deepEqual([valuesOf(answer, 'label'), answer.questions], [['Desk', 'Weather'], []])
    })
  }
})
