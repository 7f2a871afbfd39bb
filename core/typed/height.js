import { METRES_IN } from '../aiming/format.js'
import { InputError } from '../InputError.js'
import { plainMarks } from './plainMarks.js'

const LONGEST_TEXT = 60

const METRES = 'm|mtrs?|met(?:er|re)s?'
const FEET = "ft|feet|foot|'"
const INCHES = '[ -]?(\\d|1[01]) ?(?:"|in|inch|inches)'
const HEIGHT = new RegExp(`^([\\d.,' ]*\\d)\\.? ?(?:(${METRES})|(${FEET})\\.?(?:${INCHES})?)?\\.?(?: ?\\(?agl\\)?)?$`)
const GROUPED = /^([1-9]\d{0,2})([.,' ])(\d{3})(?:(?!\2)[.,](\d+))?$/

const unreadable = () => new InputError('unreadable', 'Enter a height like 120 m or 394 ft')

function readNumber(digits, decimalMark) {
  const [, thousands, mark, units, fraction] = GROUPED.exec(digits) ?? []
  const isLoneDot = mark === '.' && !fraction && !decimalMark
  // Nothing stands 12,192 high, but 1.200 could well be 1,200.
  if (isLoneDot && thousands.length === 1) {
    throw new InputError('ambiguous', `${digits} can be read in two ways. Write ${thousands}${units} or ${digits}0`)
  }
  if (mark && !isLoneDot && (fraction || mark !== decimalMark)) return Number(`${thousands}${units}.${fraction ?? 0}`)
  if (!/^\d*[.,]?\d+$/.test(digits)) throw unreadable()
  return Number(digits.replace(',', '.'))
}

/**
 * A height as typed, in metres, or null when blank. A unit in the text wins over `defaultUnit`.
 * `decimalMark` ('.' or ',') settles "1.200" and "1,200" when the text's source is known to use one.
 */
export function parseHeight(text, defaultUnit, decimalMark) {
  const plain = plainMarks(text)
  if (!plain) return null
  if (/^- ?\d/.test(plain)) throw new InputError('negative', 'A height cannot be less than 0')

  const [, digits, metres, feet, inches = 0] = (plain.length <= LONGEST_TEXT && HEIGHT.exec(plain)) || []
  if (!digits) throw unreadable()

  const size = readNumber(digits, decimalMark) + inches / 12
  const isFeet = feet || (!metres && defaultUnit === 'ft')
  // Rounding drops the multiplication's binary noise.
  return isFeet ? Number((size * METRES_IN.ft).toFixed(6)) : size
}
