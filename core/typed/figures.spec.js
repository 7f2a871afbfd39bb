import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { guessPhoneCountry, parseDeclination, parseHeight } from './index.js'

describe('parseHeight', () => {
  for (const [text, unit, metres] of [
    [' ', 'm', null],
    ['0', 'ft', 0],
    ['180,5', 'm', 180.5],
    ['12.192', 'm', 12.192],
    ['0,125', 'm', 0.125],
    ['1,000', 'ft', 304.8],
    ['1,000.5 m', 'ft', 1000.5],
    ['1.000,5 Metres', 'ft', 1000.5],
    ['1\u202f000', 'm', 1000],
    ['100 ft. AGL', 'm', 30.48],
    ['42’', 'm', 12.8016],
    ['42\' 6"', 'm', 12.954]
  ]) {
    it(`reads "${text}" with ${unit} chosen`, () => assert.equal(parseHeight(text, unit), metres))
  }

  it('refuses what is not one height above the ground', () => {
    for (const text of ['tall', '40-50', '40 50', '1,2,3', '2 km', '300 ft AMSL']) {
      assert.throws(() => parseHeight(text, 'm'), { code: 'unreadable' }, text)
    }
    assert.throws(() => parseHeight('−5', 'm'), { code: 'negative' })
  })

  it('refuses 1.200 unless the decimal mark is known', () => {
    assert.throws(() => parseHeight('1.200', 'm'), { code: 'ambiguous' })
    assert.deepEqual([parseHeight('1.200', 'm', '.'), parseHeight('1.200', 'm', ',')], [1.2, 1200])
    assert.equal(parseHeight('9,144', 'm', ','), 9.144)
  })
})

describe('parseDeclination', () => {
  it('reads east as positive', () => {
    const texts = ['12 W', 'W12.5', '12° 30′ W', '12 degrees west', '-12', '+3', '3,5 E', '0', '0 W', '']
    assert.deepEqual(texts.map(parseDeclination), [-12, -12.5, -12.5, -12, -12, 3, 3.5, 0, 0, null])
  })

  for (const [text, code] of [
    ['12', 'side_missing'],
    ['-12 E', 'sign_conflict'],
    ['12 N', 'unreadable'],
    ['181 W', 'declination_range']
  ]) {
    it(`refuses "${text}"`, () => assert.throws(() => parseDeclination(text), { code }))
  }
})

describe('guessPhoneCountry', () => {
  it('tries the countries of known numbers, then North America', () => {
    assert.equal(guessPhoneCountry(['020 7946 0958'], ['+442079460000']), 'GB')
    assert.equal(guessPhoneCountry(['(215) 555-0142'], []), 'US')
    assert.equal(guessPhoneCountry(['020 7946 0958'], []), null)
  })
})
