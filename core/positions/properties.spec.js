import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'

import { formatPosition, InputError, parseCoordinate, parsePosition, readPosition, spellPosition } from '../index.js'

const RUNS = { seed: 4004, numRuns: 2000 }

// Angles are whole tenths of a second, so that no form rounds up to 60.
const TENTHS = 36_000
const angle = (limit) => fc.integer({ min: -limit * TENTHS, max: limit * TENTHS })
const padded = (number, width) => String(number).padStart(width, '0')

const decimal = (size) => (size / TENTHS).toFixed(6)
const withMinutes = (first, last) => (size) =>
  `${Math.floor(size / TENTHS)}${first}${((size % TENTHS) / 600).toFixed(4)}${last}`
const withSeconds = (first, second, last) => (size) =>
  `${padded(Math.floor(size / TENTHS), 2)}${first}${padded(Math.floor(size / 600) % 60, 2)}${second}${(size % 600) / 10}${last}`

const form = fc.record({
  digits: fc.constantFrom(
    decimal,
    (size) => `${decimal(size)}°`,
    withMinutes(' ', ''),
    withMinutes('° ', "'"),
    ...['  ', '--', '::'].map(([first, second]) => withSeconds(first, second, '')),
    ...['°\'"', 'º’”', '°′″'].map((marks) => withSeconds(...marks)),
    withSeconds(' deg ', "' ", "''")
  ),
  side: fc.constantFrom(
    (digits, letter) => ('SW'.includes(letter) ? `-${digits}` : digits),
    (digits, letter) => ('SW'.includes(letter) ? `−${digits}` : `+${digits}`),
    (digits, letter) => `${digits} ${letter}`,
    (digits, letter) => `${digits}${letter.toLowerCase()}`,
    (digits, letter) => `${letter} ${digits}`
  ),
  mark: fc.constantFrom('.', ',')
})

const write = (tenths, letters, { digits, side, mark }) =>
  side(digits(Math.abs(tenths)).replace('.', mark), letters[tenths < 0 ? 1 : 0])

const assertNear = (degrees, tenths) => assert.ok(Math.abs(degrees - tenths / TENTHS) < 2e-6)

function assertReadsBack(text, lat, lon) {
  assertNear(parsePosition(text).lat, lat)
  assertNear(parsePosition(text).lon, lon)
}

it('reads back any position in any typed form', () => {
  const gap = fc.constantFrom(', ', ' ', '\t', '\n', '; ', ' / ')
  fc.assert(
    fc.property(angle(90), angle(180), form, gap, (lat, lon, form, gap) =>
      assertReadsBack(write(lat, 'NS', form) + gap + write(lon, 'EW', form), lat, lon)
    ),
    RUNS
  )
})

it('reads back any position that the app shows or a map links to', () => {
  const writer = fc.constantFrom(
    formatPosition,
    spellPosition,
    ({ lat, lon }) => `geo:${lat},${lon},12;u=5`,
    ({ lat, lon }) => `https://www.google.com/maps?q=${lat},${lon}`,
    ({ lat, lon }) => `https://www.google.com/maps/place/A/@1,2,3z/data=!3d${lat}!4d${lon}`,
    ({ lat, lon }) => `https://maps.apple.com/place?coordinate=${lat}%2C${lon}`,
    ({ lat, lon }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`
  )
  fc.assert(
    fc.property(angle(90), angle(180), writer, (lat, lon, writer) =>
      assertReadsBack(writer({ lat: lat / TENTHS, lon: lon / TENTHS }), lat, lon)
    ),
    RUNS
  )
})

it('reads any single coordinate as that, and never as a pair', () => {
  fc.assert(
    fc.property(angle(180), form, (lon, form) => {
      assertNear(parseCoordinate(write(lon, 'EW', form), 'lon'), lon)
      assert.throws(() => readPosition(write(lon, 'EW', form)), { code: 'one_coordinate' })
    }),
    RUNS
  )
})

it('gives a position in range or an InputError for any text', () => {
  const piece = fc.constantFrom(
    ...'0479 .,-°\'"NSEW:(%@/',
    '40',
    '75.2',
    'lat',
    'geo:',
    'https://google.com/maps?q=',
    '!3d'
  )
  const pieces = fc.string({ unit: piece, maxLength: 14 })
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    pieces,
    pieces.map((text) => text.repeat(250))
  )
  fc.assert(
    fc.property(text, (text) => {
      try {
        const { lat, lon } = parsePosition(text)
        return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
      } catch (error) {
        return error instanceof InputError
      }
    }),
    RUNS
  )
})
