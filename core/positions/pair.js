import { InputError } from '../InputError.js'
import { angleDegrees, hasEarlyFraction, scanAngle, tidyAngles } from './angle.js'
import { inRange } from './coordinate.js'

const WRAPPED = /^(?:\((.*)\)|\[(.*)\]|\{(.*)\}|<(.*)>|"(.*)"|'(.*)')$/
const SEPARATOR = /^ ?[,;/|] ?|^ /

const OTHER_SYSTEMS = [
  ['plus_code', /[2-9cfghjmpqrvwx]{4}\+[2-9cfghjmpqrvwx]{2}/, 'Plus codes are not supported'],
  [
    'grid',
    /utm|^(?:zone )?\d\d? ?[c-x],? (?:e ?)?\d{6}|^\d\d? ?[c-x] ?[a-z]{2} ?\d{4}/,
    'UTM and MGRS are not supported'
  ],
  ['nad27', /nad[ -]?27/, 'A NAD27 position can be tens of metres or more from what GPS shows']
]

function isBelievableCut({ left, gap, right, first, second }) {
  const [firstMark, secondMark] = [first, second].map(({ parts }) => /[.,]/.exec(parts.join(''))?.[0])
  // In "40.04,-75,85" and "40,-75,85" the last number may be an altitude.
  if (firstMark && secondMark && firstMark !== secondMark) return false
  if (gap === ',' && /\d$/.test(left)) return (firstMark === ',') === (secondMark === ',')

  if (gap.trim() || /[nsew]$/.test(left) || /^[a-z]/.test(right)) return true
  return gap === ' ' && (Boolean(second.sign) || right.includes('°') || first.parts.length === second.parts.length)
}

/** Every way of cutting the text into two angles. */
function findCuts(text) {
  const cuts = []
  for (let index = 1; index < text.length; index++) {
    const left = text.slice(0, index)
    const gap = SEPARATOR.exec(text.slice(index))?.[0] ?? ''
    const right = text.slice(index + gap.length)
    // The dash in "40.04 - 75.23" or "4e-5" may be no minus.
    const isLooseDash = gap ? gap === ' ' && right.startsWith('- ') : /^[-+]/.test(right)
    if (left.endsWith(' ') || isLooseDash) continue

    const first = scanAngle(left)
    const cut = { left, gap, right, first, second: first && scanAngle(right) }
    if (cut.second && isBelievableCut(cut)) cuts.push(cut)
  }
  return cuts
}

function whyUnreadable(text) {
  const [code, , cause] = OTHER_SYSTEMS.find(([, pattern]) => pattern.test(text)) ?? []
  if (code) return new InputError(code, `${cause}. Enter the GPS latitude and longitude`)
  return new InputError('unreadable', 'Enter a latitude and a longitude, like 40.0417, -75.2361, or paste a map link')
}

function toPosition({ first, second }) {
  if (first.axis && first.axis === second.axis) {
    const both = first.axis === 'lat' ? 'latitudes' : 'longitudes'
    throw new InputError('same_axis', `These are two ${both}. One must be N or S, and the other E or W`)
  }
  if (!first.axis && second.axis === 'lat') {
    throw new InputError('ambiguous', 'Put the latitude first, or add E or W to the longitude')
  }

  const [lat, lon] = (first.axis === 'lon' ? [second, first] : [first, second]).map(angleDegrees)
  const canSwap = !first.axis && !second.axis && Math.abs(lat) <= 180 && Math.abs(lon) <= 90
  return { lat: inRange(lat, 'lat', canSwap ? { suggestion: { lat: lon, lon: lat } } : {}), lon: inRange(lon, 'lon') }
}

/** Two coordinates in one text. It is read only when there is exactly one way to read it. */
export function readPair(text) {
  const tidy = tidyAngles(text)
    .replace(/ ?[,;.]$/, '')
    .replace(WRAPPED, '$1$2$3$4$5$6')
    .trim()
  if (!tidy) throw new InputError('empty', 'Enter a position')

  const whole = scanAngle(tidy)
  if (whole && !hasEarlyFraction(whole)) {
    throw new InputError('one_coordinate', 'That reads as one coordinate. Enter both, like 40.0417, -75.2361')
  }

  const cuts = findCuts(tidy)
  if (cuts.length === 0) throw whyUnreadable(tidy)
  if (cuts.length > 1) {
    throw new InputError('ambiguous', 'That can be read in two ways. Put a comma and a space after the latitude')
  }
  return toPosition(cuts[0])
}
