import { InputError } from '../InputError.js'
import { plainMarks } from '../typed/plainMarks.js'

const LONGEST_TEXT = 200

const SPELLINGS = [
  [/[,;]? ?\(?(?:nad[ -]?83|wgs[ -]?84)\)?:?/g, ' '],
  [/(n)orth|(s)outh|(e)ast|(w)est/g, '$1$2$3$4'],
  [/(?:(^|[{ ,])")?lat(?:itude)?\.?"? ?[:=]?/g, '$1lat'],
  [/(?:(^|[{ ,])")?(?:lon(?:gitude|g)?|lng)\.?"? ?[:=]?/g, '$1lon'],
  [/(\d) ?d ?(\d+) ?m ?([\d.,]+) ?s(?= ?[nsew])/g, '$1°$2\'$3"'],
  [/(\d) ?deg(?:rees?|s)?\.?/g, '$1°'],
  [/(\d) ?min(?:utes?|s)?\.?/g, "$1'"],
  [/(\d) ?sec(?:onds?|s)?\.?/g, '$1"'],
  // Licences write "N Latitude" and "WL".
  [/([ns])(?:\.? ?lat|l\b)|([ew])(?:\.? ?lon|l\b)/g, '$1$2'],
  [/([nsew])\.(?!\d)/g, '$1'],
  [/ +/g, ' ']
]

const FRAME = /^(lat|lon)? ?([nsew])? ?([-+])? ?(\.?\d[\d.,°'": -]*?) ?([nsew])?$/
const FRACTION = '(?:[.,]\\d+)?'
const GAP = '[ :-]| [:-] '
const PARTS = new RegExp(
  `^(\\d{1,3}${FRACTION}|\\.\\d+)(?: ?°|(?: ?°[ -]?|${GAP})` +
    `(\\d{1,2}${FRACTION})(?: ?'|(?: ?'[ -]?|${GAP})` +
    `(\\d{1,2}${FRACTION})(?: ?")?)?)?$`
)
const PACKED_PARTS = {
  lat: /^(\d{2})(\d{2}(?:\.\d+$)?)(\d{2}(?:\.\d+)?)?$/,
  lon: /^(\d{3})(\d{2}(?:\.\d+$)?)(\d{2}(?:\.\d+)?)?$/
}
const AXIS_OF = { n: 'lat', s: 'lat', e: 'lon', w: 'lon' }

/** The text as `scanAngle` takes it, with words turned into signs and letters. */
export function tidyAngles(text) {
  const plain = plainMarks(text)
  if (plain.length > LONGEST_TEXT) throw new InputError('too_long', 'That is too long. Enter only the figures')
  return SPELLINGS.reduce((tidy, [spelling, sign]) => tidy.replace(spelling, sign), plain).trim()
}

/** The pieces of one angle, or null when tidied text has another shape. Their values are not yet checked. */
export function scanAngle(text) {
  const [, label, before, sign, digits, after] = FRAME.exec(text) ?? []
  if (!digits || (before && after)) return null
  const letter = before ?? after
  const match = PARTS.exec(digits) ?? (letter && PACKED_PARTS[AXIS_OF[letter]].exec(digits))
  if (!match) return null
  return { parts: match.slice(1).filter(Boolean), sign, letter, axis: label ?? AXIS_OF[letter] }
}

export const hasEarlyFraction = ({ parts }) => parts.slice(0, -1).some((part) => /[.,]/.test(part))

/** A scanned angle in degrees, north and east positive. */
export function angleDegrees(angle) {
  const { parts, sign, letter, axis } = angle
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')))
  const isNegativeSide = letter === 's' || letter === 'w'

  if (hasEarlyFraction(angle)) {
    throw new InputError('early_fraction', 'Only the last of degrees, minutes and seconds can have decimals')
  }
  if (minutes >= 60) throw new InputError('minutes_range', 'Minutes must be less than 60')
  if (seconds >= 60) throw new InputError('seconds_range', 'Seconds must be less than 60')
  if (letter && AXIS_OF[letter] !== axis) throw wrongAxis(axis)
  if (letter && sign && (sign === '-') !== isNegativeSide) {
    throw new InputError('sign_conflict', `The sign and the letter ${letter.toUpperCase()} disagree. Keep one of them`)
  }

  const size = degrees + minutes / 60 + seconds / 3600
  // Subtracting from 0 never gives −0.
  return sign === '-' || isNegativeSide ? 0 - size : size
}

export const wrongAxis = (axis) =>
  new InputError(
    'wrong_axis',
    axis === 'lat' ? 'A latitude is N or S, not E or W' : 'A longitude is E or W, not N or S'
  )
