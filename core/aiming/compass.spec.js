import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import fc from 'fast-check'

import {
  arrowToward,
  declinationAt,
  easeHeading,
  isDeclinationAdrift,
  modelDeclination,
  trueHeading,
  turnBetween,
  wrapDegrees
} from './index.js'

const direction = fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true })

describe('the arrow', () => {
  it('points ahead at true bearing 90°, magnetic heading 102° and declination −12°', () => {
    const headingDeg = trueHeading({ headingDeg: 102, north: 'magnetic' }, -12)
    assert.deepEqual(arrowToward(90, headingDeg), { rotationDeg: 0, side: null })
  })

  it('leaves a true heading as it is', () => {
    assert.equal(trueHeading({ headingDeg: 102, north: 'true' }, -12), 102)
  })

  it('turns 2° from heading 359° to 1°', () => {
    assert.equal(arrowToward(90, 359).rotationDeg - arrowToward(90, 1).rotationDeg, 2)
  })

  it('says to turn the short way across north', () => {
    assert.deepEqual(arrowToward(350, 13), { rotationDeg: -23, side: 'left' })
    assert.deepEqual(arrowToward(13, 350), { rotationDeg: 23, side: 'right' })
  })

  it('reaches any new heading within 60 frames, and never moves away from it', () => {
    const property = fc.property(direction, direction, (shownDeg, sensedDeg) => {
      for (let frame = 0; frame < 60; frame++) {
        const gapDeg = Math.abs(turnBetween(shownDeg, sensedDeg))
        shownDeg = easeHeading(shownDeg, sensedDeg)
        assert.ok(Math.abs(turnBetween(shownDeg, sensedDeg)) <= gapDeg)
      }
      assert.equal(shownDeg, sensedDeg)
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  it('stays within 1° while the sensor jumps 4° to either side of north', () => {
    let shownDeg = 0
    for (let frame = 0; frame < 200; frame++) {
      shownDeg = easeHeading(shownDeg, wrapDegrees(frame % 2 ? 4 : -4))
      assert.ok(Math.abs(turnBetween(0, shownDeg)) < 1)
    }
  })
})

describe('declination', () => {
  const START_OF_2025 = new Date('2025-01-01T00:00:00Z')

  it('matches the values that NOAA publishes for WMM2025', () => {
    const published = [
      [{ lat: 80, lon: 0 }, 1.28],
      [{ lat: 0, lon: 120 }, -0.16],
      [{ lat: -80, lon: -120 }, 68.78],
      [{ lat: 80, lon: 0, altitudeM: 100_000 }, 0.85]
    ]
    for (const [place, degrees] of published) assert.ok(Math.abs(declinationAt(place, START_OF_2025) - degrees) <= 0.01)
  })

  it("a station's value ignores inactive sites and one that is mistyped", () => {
    const site = (lon, active = true) => ({ lat: 40, lon, active })
    const expected = modelDeclination([site(-75)], START_OF_2025)
    assert.ok(expected < -11 && expected > -13)
    assert.equal(
      modelDeclination([site(75), site(-75), site(-75), site(9, false), site(9, false)], START_OF_2025),
      expected
    )
    assert.equal(modelDeclination([site(-75, false)], START_OF_2025), null)
  })

  it('a stored value is adrift beyond 1° from the model', () => {
    assert.deepEqual(
      [-11, -10.9, 0, null].map((storedDeg) => isDeclinationAdrift(storedDeg, -12)),
      [false, true, true, false]
    )
  })
})
