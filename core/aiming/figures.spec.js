import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { describe, it } from 'node:test'

import fc from 'fast-check'

import { aimFigures, aimReading, turnBetween } from './index.js'

// The answers are from GeographicLib's GeodSolve, on a sphere of 6,371,000 m.
const PATHS = JSON.parse(readFileSync(new URL('fixtures/paths.json', import.meta.url)))

const SITE = { lat: 40, lon: -75 }
const TRUCK = { lat: 40, lon: -75.5, accuracyM: 5 }
const METRE_OF_LATITUDE = 1 / 111_194.93

const between = (min, max) => fc.double({ min, max, noNaN: true })
const anywhere = fc.record({ lat: between(-90, 90), lon: between(-180, 180) })
const assertBearing = (actual, expected, within) =>
  assert.ok(Math.abs(turnBetween(actual, expected)) <= within, `${actual}° should be ${expected}°`)

describe('aimFigures', () => {
  it('agrees with GeodSolve within 0.0001° and 0.01 m', () => {
    assert.equal(PATHS.length, 40)
    for (const { from, to, distanceM, ...bearings } of PATHS) {
      const figures = aimFigures(from, to)
      for (const [name, expected] of Object.entries(bearings)) assertBearing(figures[name], expected, 0.0001)
      assert.ok(Math.abs(figures.distanceM - distanceM) <= 0.01)
    }
  })

  it('gives finite figures in range for any two places, and the same path from either end', () => {
    const property = fc.property(anywhere, anywhere, (from, to) => {
      const { distanceM, ...bearings } = aimFigures(from, to)
      for (const degrees of Object.values(bearings)) assert.ok(degrees >= 0 && degrees < 360)
      assert.ok(distanceM >= 0 && distanceM <= Math.PI * 6_371_000)
      assert.equal(aimFigures(to, from).bearingTrueDeg, bearings.backBearingDeg)
      assert.ok(Math.abs(aimFigures(to, from).distanceM - distanceM) < 0.01)
    })
    fc.assert(property, { seed: 1, numRuns: 2000 })
  })
})

describe('aimReading', () => {
  it('has magnetic figures only with a declination, and 0 counts as one', () => {
    assert.equal(aimReading(TRUCK, SITE).bearing.magneticDeg, null)
    assertBearing(aimReading(TRUCK, SITE, 0).bearing.magneticDeg, 89.84, 0.01)
    assertBearing(aimReading(TRUCK, SITE, -12).reciprocal.magneticDeg, 281.84, 0.01)
    assertBearing(aimReading(TRUCK, SITE, 12).bearing.magneticDeg, 77.84, 0.01)
  })

  it('true 355° with a declination of −12° is 7.0° magnetic', () => {
    const { bearing } = aimReading({ lat: 0, lon: 0 }, { lat: 0.09962, lon: -0.008716 }, -12)
    assert.deepEqual([bearing.trueDeg.toFixed(1), bearing.magneticDeg.toFixed(1)], ['355.0', '7.0'])
  })

  it('adds the exact bearing from the site once it is 0.5° from the reciprocal', () => {
    assert.equal(aimReading({ ...TRUCK, lon: -75.77 }, SITE).exactFromSite, null)
    assertBearing(aimReading({ ...TRUCK, lon: -75.79 }, SITE).exactFromSite.trueDeg, 270.254, 0.001)
  })

  it('gives a margin once GPS error could move the bearing by 1°', () => {
    const kilometreAway = { ...SITE, lat: 40 + 1000 * METRE_OF_LATITUDE }
    assert.equal(aimReading({ ...kilometreAway, accuracyM: 17 }, SITE).uncertaintyDeg, null)
    assertBearing(aimReading({ ...kilometreAway, accuracyM: 500 }, SITE).uncertaintyDeg, 30, 0.01)
  })

  it('has no bearing nearer than the accuracy, or than 10 m', () => {
    const hasBearing = (metres, accuracyM) =>
      aimReading({ ...SITE, lat: 40 + metres * METRE_OF_LATITUDE, accuracyM }, SITE).bearing !== null
    assert.deepEqual([hasBearing(0, null), hasBearing(9, 3), hasBearing(59, 60)], [false, false, false])
    assert.deepEqual([hasBearing(11, null), hasBearing(11, 3), hasBearing(61, 60)], [true, true, true])
  })

  it('calls a path far beyond 150 km', () => {
    const isFar = (metres) => aimReading({ ...SITE, lat: 40 + metres * METRE_OF_LATITUDE }, SITE).isFar
    assert.deepEqual([isFar(149_990), isFar(150_010)], [false, true])
  })
})
