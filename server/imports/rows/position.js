import { attempt, InputError, parseCoordinate, readPosition } from '@mastline/core'

import { AXES, partsOf, POSITION_FIELDS } from '../fields.js'
import { isPlaceholder, plainNumber, quoted } from './cells.js'
import { oldDatumIn, withoutOldDatum } from './datum.js'
import { axesIn, namesNegativeSide } from '../tables/axisHeaders.js'

// Four decimals of a degree are 11 m.
const LEAST_DECIMALS = 4

/** What the headers and titles say about every position. */
export function positionConventions({ columns, remarks }) {
  const headersOf = (fields) => columns.flatMap(({ field, header }) => (fields.includes(field) ? header : []))
  const isNegative = (axis) =>
    headersOf(['position', axis, `${axis}Degrees`]).some((header) => namesNegativeSide(header, axis))
  return {
    negativeAxes: AXES.filter(isNegative),
    isLongitudeFirst: axesIn(headersOf(['position']).join()).join() === 'lon,lat',
    oldDatum: oldDatumIn(headersOf(POSITION_FIELDS).join()) ?? oldDatumIn(remarks)
  }
}

/** A coordinate as one text, from one cell or from its parts. */
function coordinateText(row, axis, { cell }) {
  const [degrees, minutes, seconds, direction] = partsOf(axis).map((field) => cell(row, field))
  const whole = plainNumber(withoutOldDatum(cell(row, axis) || degrees), LEAST_DECIMALS)
  if (isPlaceholder(whole)) return ''
  // Without its minutes, the seconds would be taken for them.
  return [whole, minutes || (seconds && '?'), plainNumber(seconds), direction]
    .filter(Boolean)
    .join(' ')
    .replace(/[.,]0+(?= \d)/g, minutes ? '' : '$&')
}

const onHeaderSide = (degrees, axis, text, { negativeAxes }) =>
  negativeAxes.includes(axis) && degrees > 0 && !/(?<![a-z])(?:[ne]|north|east)(?![a-z])/i.test(text)
    ? -degrees
    : degrees

const refusal = (text, { message }, suggestion) =>
  new InputError('position', text ? `${quoted(text)}: ${message}` : message, { suggestion })

function readColumns(texts, conventions) {
  const read = (text, axis) => attempt(parseCoordinate, text, axis)
  const [lat, lon] = AXES.map((axis, index) => read(texts[index], axis))
  if (lat.error) {
    const swapped = { lat: read(texts[1], 'lat').value, lon: read(texts[0], 'lon').value }
    throw refusal(texts[0], lat.error, Object.values(swapped).includes(undefined) ? undefined : swapped)
  }
  if (lon.error) throw refusal(texts[1], lon.error)
  return {
    lat: onHeaderSide(lat.value, 'lat', texts[0], conventions),
    lon: onHeaderSide(lon.value, 'lon', texts[1], conventions)
  }
}

function readOneCell(text, conventions) {
  const isBare = !/[a-z]/i.test(text)
  const { value, error } = attempt(
    readPosition,
    conventions.isLongitudeFirst && isBare ? `lon ${text.replace(/[()[\]]/g, '')}` : text
  )
  if (error) throw refusal(text, error, error.suggestion)
  const [lat, lon] = AXES.map((axis) => (isBare ? onHeaderSide(value[axis], axis, text, conventions) : value[axis]))
  return { ...value, lat, lon }
}

/** `{ lat, lon, isViewCentre }`, or an InputError with a `suggestion` when the two would read if swapped. */
export function readRowPosition(row, conventions) {
  const texts = AXES.map((axis) => coordinateText(row, axis, conventions))
  if (texts.some(Boolean)) return readColumns(texts, conventions)

  const text = withoutOldDatum(conventions.cell(row, 'position'))
  if (isPlaceholder(text)) throw new InputError('position', 'This row has no position')
  return readOneCell(text, conventions)
}
