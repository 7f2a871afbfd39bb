import assert from 'node:assert/strict'
import { it } from 'node:test'

import { composeMessage } from './index.js'

const MESSAGE = {
  lat: 40,
  lon: -75.5,
  accuracyM: 5,
  fixedAt: '2027-01-07T22:58:30.000Z',
  fixAgeMs: 0,
  waitedMs: 0,
  note: '',
  distanceUnit: 'km',
  timeZone: 'America/New_York'
}
const CONTEXT = {
  site: { name: 'North Ridge', lat: 40, lon: -75 },
  unit: { name: 'Live 1' },
  senderName: 'Day crew',
  declinationDeg: null
}

const compose = (message, context) => composeMessage({ ...MESSAGE, ...message }, { ...CONTEXT, ...context })

it('a message holds every figure, labelled, and its subject leads with the reciprocal', () => {
  assert.deepEqual(compose({ note: 'Live at six.' }, { declinationDeg: -12 }), {
    subject: 'Reciprocal 269.8° true: North Ridge to Live 1',
    body: `Site: North Ridge
Unit: Live 1

Site aims (reciprocal): 269.8° true, 281.8° magnetic
Truck aims (bearing): 89.8° true, 101.8° magnetic
Distance: 42.6 km

Truck position: 40.000000, -75.500000
GPS accuracy: ± 5 m
Time of fix: Jan 7, 2027, 17:58:30 EST

Sent by: Day crew
Note: Live at six.`
  })
})

it('with no unit or declination, the sender is named and nothing is magnetic', () => {
  const { subject, body } = compose({ distanceUnit: 'mi' }, { unit: undefined })
  assert.equal(subject, 'Reciprocal 269.8° true: North Ridge to Day crew')
  assert.match(body, /Distance: 26\.5 mi/)
  assert.doesNotMatch(body, /magnetic|Unit:|Note:/)
})

it('past 2 minutes in the queue, the subject starts with DELAYED and the time of the fix', () => {
  assert.match(compose({ waitedMs: 120_000 }).subject, /^Reciprocal/)
  assert.match(compose({ waitedMs: 120_001 }).subject, /^DELAYED Jan 7, 17:58 EST: Reciprocal/)
})

it('a typed, stale or poor position says so', () => {
  assert.match(compose({ accuracyM: null }).subject, /\(typed position\)$/)
  assert.doesNotMatch(compose({ accuracyM: null }).body, /GPS accuracy/)
  assert.match(compose({ fixAgeMs: 180_000 }).subject, /\(stale position\)$/)
  assert.match(compose({ fixAgeMs: 180_000 }).body, /stale: 3 min before/)
  assert.match(compose({ accuracyM: 900 }).body, /269\.8° true \(± 1°\)[^]*± 900 m \(poor\)/)
})

it('a long path adds the exact bearing and the warning', () => {
  assert.match(compose({ lon: -77.5 }).body, /269\.2° true\nExact from site: 270\.8° true[^]*unusually far/)
})

it('at the site there is no bearing to send', () => {
  const { subject, body } = compose({ lon: -75 })
  assert.match(subject, /^No bearing/)
  assert.doesNotMatch(subject + body, /°/)
})
