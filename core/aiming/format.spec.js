import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'

import {
  bearingDigits,
  formatBearing,
  formatDeclination,
  formatDistance,
  formatPosition,
  formatSpan,
  spellPosition,
  turnBetween
} from './index.js'

it('a bearing is rounded, then wrapped', () => {
  assert.deepEqual([359.96, 359.94, -0.01, 360, 89.839].map(formatBearing), ['0.0°', '359.9°', '0.0°', '0.0°', '89.8°'])
})

it('any bearing shows with one decimal, under 360, and within 0.05° of itself', () => {
  const property = fc.property(fc.double({ min: -720, max: 720, noNaN: true }), (degrees) => {
    const digits = bearingDigits(degrees)
    assert.match(digits, /^\d{1,3}\.\d$/)
    assert.ok(Number(digits) < 360 && Math.abs(turnBetween(degrees, Number(digits))) < 0.050001)
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})

it('lengths show in the chosen units', () => {
  assert.deepEqual([formatDistance(42_590, 'km'), formatDistance(42_590, 'mi')], ['42.6 km', '26.5 mi'])
  assert.deepEqual([formatSpan(5, 'km'), formatSpan(5, 'mi'), formatSpan(2500, 'km')], ['5 m', '16 ft', '2.5 km'])
})

it('a value that rounds to zero has no sign or side', () => {
  assert.equal(formatPosition({ lat: -0.0000001, lon: -75 }), '0.000000, -75.000000')
  assert.equal(spellPosition({ lat: -0.0000001, lon: -75 }), '0.000000°, 75.000000° W')
  assert.deepEqual([-0.04, -12, 3].map(formatDeclination), ['0.0°', '12.0° W', '3.0° E'])
})
