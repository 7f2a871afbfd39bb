import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { describe, it } from 'node:test'

import { InputError, parseCoordinate, parsePosition, readPosition } from '../index.js'

// Model-labelled.
const CASES = JSON.parse(readFileSync(new URL('./fixtures/positions.json', import.meta.url)))

const TOWER = { lat: 40.041694, lon: -75.236139 }

function assertReads(text, expected) {
  const position = parsePosition(text)
  assert.deepEqual(Object.keys(position), ['lat', 'lon'])
  for (const axis of ['lat', 'lon']) assert.ok(Math.abs(position[axis] - expected[axis]) < 2e-5, `${position[axis]}`)
}

describe('parsePosition', () => {
  for (const { text, expect, mayRefuse, note } of CASES) {
    it(`${expect ? 'reads' : 'refuses'}: ${note}`, () => {
      if (!expect) return assert.throws(() => parsePosition(text), InputError)
      try {
        assertReads(text, expect)
      } catch (error) {
        if (!(mayRefuse && error instanceof InputError)) throw error
      }
    })
  }

  for (const text of [
    '{"lat": 40.041694, "lng": -75.236139}',
    'Longitude = -75.236139; Latitude = 40.041694',
    '40° 02\' 30.1" N Latitude, 75° 14\' 10.1" W Longitude (NAD 83)',
    '40-02-30.1 NL 75-14-10.1 WL',
    '40d02m30.1sN 75d14m10.1sW',
    '40 degrees 2 minutes 30.1 seconds north 75 degrees 14 minutes 10.1 seconds west',
    '40\t02\t30.1\tN\t75\t14\t10.1\tW',
    '40,041694,-75,236139',
    '40.041694N75.236139W',
    '\u200e４０.０４１６９４，\u00a0–75.236139'
  ]) {
    it(`reads ${JSON.stringify(text)}`, () => assertReads(text, TOWER))
  }

  for (const [code, ...texts] of [
    ['one_coordinate', '40 02.502', '40 02 30.1', '40,04', '40 02', '-75 14 10,1', '40-02-30.1 N', 'W 075° 14.168'],
    ['unreadable', '40.04 - 75.23', '40.04,-75,85', '-75.23, 40.04, 85', '40 02 30 75 14', '40.04, (75.23)'],
    ['ambiguous', '40.04 W 75.23', '40.5 30 N'],
    ['sign_conflict', '-40.04 N, 75.23 W'],
    ['seconds_range', '40 02 60 N 75 14 10 W'],
    ['grid', '18T 479856 4432412', '18TVK7985632412'],
    ['nad27', '40-02-30.1 N 075-14-10.1 W (NAD27)'],
    ['too_long', '1 '.repeat(150), ' '.repeat(5000)]
  ]) {
    it(`refuses as ${code}`, () => {
      for (const text of texts) assert.throws(() => parsePosition(text), { code }, text)
    })
  }

  it('offers the swap for a pair that is in range only when swapped, unless letters say otherwise', () => {
    assert.throws(() => parsePosition('-122.3321, 47.6062'), { suggestion: { lat: 47.6062, lon: -122.3321 } })
    assert.throws(
      () => parsePosition('122 N, 47 E'),
      (error) => error.code === 'lat_range' && !error.suggestion
    )
  })
})

describe('readPosition with a link', () => {
  const google = 'https://www.google.com/maps'
  const pins = [
    `${google}/place/A/@41,-76,9z/data=!8m2!3d41.5!4d-76.5!3m5!8m2!3d40.1!4d-75.2`,
    `${google}/place/40%C2%B006'00.0%22N+75%C2%B012'00.0%22W/@41,-76,17z`,
    `${google}/search/?api=1&query=40.1%2C-75.2`,
    `${google}/search/40.1,+-75.2?entry=tts`,
    `${google}/dir/41.5,-76.5/40.1,-75.2/@41,-76,9z`,
    `${google}/dir/41.5,-76.5/Tower/@41,-76,9z/data=!1m5!2m2!1d-75.2!2d40.1`,
    'maps.google.co.uk/?ll=41,-76&q=loc:40.1,-75.2',
    'https://maps.apple.com/?saddr=41,-76&daddr=40.1,-75.2',
    'https://www.openstreetmap.org/?mlat=40.1&mlon=-75.2#map=12/41/-76',
    'geo:0,0?q=40.1,-75.2(Tower)',
    'North Ridge\nhttps://maps.apple.com/?ll=40.1,-75.2&q=Tower.',
    `geo:41,-76 geo:40.1,-75.2 ${google}/@42,-77,9z`
  ]
  const centres = [
    `${google}/@40.1,-75.2,17z`,
    `${google}/search/towers/@40.1,-75.2,17z`,
    'https://maps.apple.com/?ll=40.1,-75.2',
    'https://www.openstreetmap.org/#map=12/40.1/-75.2'
  ]

  for (const link of [...pins, ...centres]) {
    it(`reads ${JSON.stringify(link)}`, () => {
      assert.deepEqual(readPosition(link), { lat: 40.1, lon: -75.2, isViewCentre: centres.includes(link) })
    })
  }

  for (const [code, link] of [
    ['no_position', 'geo:0,0?q=12+N+5th+St'],
    ['no_position', `${google}/dir/41.5,-76.5/Tower`],
    ['short_link', 'https://maps.apple/p/Ab3dE7'],
    ['unknown_link', 'https://maps.example.com/?ll=-75.2,40.1'],
    ['broken_link', `${google}?q=40.1,-75.2%2`]
  ]) {
    it(`refuses ${link}`, () => assert.throws(() => readPosition(link), { code }))
  }
})

describe('parseCoordinate', () => {
  it('reads one axis in any form', () => {
    for (const text of [
      '-75.5',
      '−75,5',
      '75.5 W',
      'w 075° 30.000',
      '-75 30 00',
      '075-30-00.0W',
      'Long: -75.5',
      '-75.5,'
    ]) {
      assert.equal(parseCoordinate(text, 'lon'), -75.5, text)
    }
    assert.equal(parseCoordinate('0 S', 'lat'), 0)
  })

  for (const [code, text] of [
    ['empty', ' '],
    ['wrong_axis', '75.5 W'],
    ['wrong_axis', 'lon 75.5'],
    ['lat_range', '90 00 01'],
    ['unreadable', '40.04, -75.23'],
    ['unreadable', '40.041.694']
  ]) {
    it(`refuses the latitude "${text}"`, () => assert.throws(() => parseCoordinate(text, 'lat'), { code }))
  }
})
