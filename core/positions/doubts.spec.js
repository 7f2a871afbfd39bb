import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { doubtPosition, findLookalikes } from './index.js'

const RIDGE = { id: 'ridge', name: 'Cerro Peñón', lat: 40, lon: -75 }
const HARBOR = { id: 'harbor', name: 'Harbor Roof', lat: 39.9, lon: -75.1 }

describe('doubtPosition', () => {
  it('has no doubt within 500 km of any reference, or with none', () => {
    assert.equal(doubtPosition({ lat: 44.49, lon: -75 }, [HARBOR, RIDGE]), null)
    assert.equal(doubtPosition({ lat: 0, lon: 0 }, []), null)
  })

  it('gives the distance to the nearest reference when no repair is near', () => {
    const { distanceM, suggestion } = doubtPosition({ lat: 44.5, lon: -75 }, [HARBOR, RIDGE])
    assert.deepEqual([Math.round(distanceM), suggestion], [500_377, null])
  })

  for (const [lat, lon, fix] of [
    [40.2, 75.3, 'sign'],
    [-40.2, -75.3, 'sign'],
    [-40.2, 75.3, 'sign'],
    [-75.3, 40.2, 'swap'],
    [75.3, 40.2, 'swap']
  ]) {
    it(`repairs ${lat}, ${lon} by its ${fix}`, () => {
      assert.deepEqual(doubtPosition({ lat, lon }, [RIDGE]).suggestion, { lat: 40.2, lon: -75.3, fix })
    })
  }
})

describe('findLookalikes', () => {
  it('finds the same name however it is written, and a site within 50 m', () => {
    const site = { name: ' cerro  PENON', lat: 39.9004, lon: -75.1 }
    assert.deepEqual(findLookalikes(site, [RIDGE, HARBOR]), { sameName: RIDGE, nearby: HARBOR })
  })

  it('passes over the site itself, and one 56 m away', () => {
    const site = { ...RIDGE, lat: 39.9005, lon: -75.1 }
    assert.deepEqual(findLookalikes(site, [RIDGE, HARBOR]), { sameName: null, nearby: null })
  })
})
