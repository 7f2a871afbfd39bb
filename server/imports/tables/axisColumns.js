import { AXES } from '../fields.js'
import { axisFields, isBarePart } from './axisHeaders.js'
import { isAnyCoordinate, isCoordinate, isPosition, mostly } from './contents.js'

const DIRECTIONS = { lat: /^(?:n|s|north|south)\.?$/i, lon: /^(?:e|w|east|west)\.?$/i }

const holdsWholeNumbers = (column) => mostly(column, (text) => /^[-−]?\d{1,3}[°']?$/.test(text))
const holdsSixtieths = (column) => mostly(column, (text) => /^[0-5]?\d(?:[.,]\d+)?['"]?$/.test(text))
const holdsDirections = (column, axis) => mostly(column, (text) => DIRECTIONS[axis].test(text))
const holdsAxis = (column, axis) => mostly(column, (text) => isCoordinate(text, axis))

/** How many digits follow the whole degrees: more in a coordinate than in a height or a count. */
const fineness = ({ samples }) => Math.max(...samples.map((text) => text.replace(/^\D*\d{1,3}|\D/g, '').length))

/** Claims for a coordinate that starts at `first` and may run on through unheaded minutes, seconds and direction. */
function runFrom(first, axis, columns) {
  const run = [first]
  const partAt = (index) => columns[index] && isBarePart(columns[index].header) && columns[index]
  const next = () => partAt(first.index + run.length)
  while (run.length < 3 && holdsWholeNumbers(run.at(-1)) && next() && holdsSixtieths(next())) run.push(next())
  const parts = run.length > 1 ? ['Degrees', 'Minutes', 'Seconds'] : ['']
  const claims = run.map((column, index) => ({ column, field: axis + parts[index] }))
  const direction = [next(), partAt(first.index - 1)].find((column) => column && holdsDirections(column, axis))
  return direction ? [...claims, { column: direction, field: `${axis}Direction` }] : claims
}

function claimsByHeader(columns) {
  const named = axisFields(columns.map(({ header }) => header))
  return columns.flatMap((column) => {
    const field = named[column.index]
    const [, axis, part] = /^(lat|lon)(.*)/.exec(field) ?? []
    if (!axis) return field ? { column, field } : []
    if (part === 'Minutes' || part === 'Seconds') return { column, field }
    if (part === 'Direction') {
      if (holdsDirections(column, axis)) return { column, field }
      // A "Direction" of numbers beside a longitude is the antenna's, but "Latitude (N/S)" alone is the latitude.
      if (named.includes(axis) || named.includes(`${axis}Degrees`)) return []
    }
    const isSplit = part ? named.includes(`${axis}Minutes`) : named[column.index + 1] === `${axis}Minutes`
    if (isSplit) return { column, field: `${axis}Degrees` }
    return runFrom(column, axis, columns)
  })
}

function splitClaims(numeric, columns) {
  for (const column of numeric) {
    const lat = runFrom(column, 'lat', columns)
    const after = numeric.find(({ index }) => index === column.index + lat.length)
    const lon = after ? runFrom(after, 'lon', columns) : []
    const isUnsure = !lat.at(-1).field.endsWith('Direction')
    // Two whole numbers may be one with a decimal comma, cut in half.
    const isSplit = lat.length > 2 || (lat.length === 2 && !holdsWholeNumbers(lat[1].column))
    if (isSplit && lon.length === lat.length) return [{ ...lat[0], isUnsure }, ...lat.slice(1), ...lon]
  }
  return null
}

function claimsByContent(columns, isKnown) {
  const numeric = columns.filter((column) => !isKnown(column) && mostly(column, isAnyCoordinate))
  const split = splitClaims(numeric, columns)
  if (split) return split
  if (numeric.length < 2 || columns.some((column) => mostly(column, isPosition))) return []

  const [finest, second, third] = numeric.toSorted((one, other) => fineness(other) - fineness(one))
  if (third && fineness(second) === 0) return []
  const pair = [finest, second].sort((one, other) => one.index - other.index)
  if (!holdsAxis(pair[0], 'lat') || !holdsAxis(pair[1], 'lon')) pair.reverse()
  const hasRival = third && (fineness(third) > 2 || fineness(second) <= 2)
  return pair.map((column, index) => ({ column, field: AXES[index], isUnsure: hasRival || column.header !== '' }))
}

/** `{ column, field, isUnsure }` for the columns that hold latitudes and longitudes, by header or else by content. */
export function axisClaims(columns, isKnown) {
  const claims = claimsByHeader(columns)
  return claims.some(({ field }) => !field.endsWith('Direction')) ? claims : claimsByContent(columns, isKnown)
}
