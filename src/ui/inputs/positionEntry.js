import { attempt, formatCoordinate, InputError, parseCoordinate, readPosition } from '@mastline/core'

/** A position field's value. `exact` stands until the text is changed, so that rounding for display never moves a site. */
export function positionEntry(position) {
  if (!position) return { lat: '', lon: '', exact: null }
  const { lat, lon, isViewCentre = false } = position
  return { lat: formatCoordinate(lat), lon: formatCoordinate(lon), exact: { lat, lon, isViewCentre } }
}

/** `{ lat, lon, isViewCentre }`, from a coordinate in each box or a whole position in one. Throws InputError. */
export function readPositionEntry({ lat, lon, exact }) {
  if (exact) return exact
  if (lat.trim() && lon.trim()) {
    const { value: swapped } = attempt(() => ({ lat: parseCoordinate(lon, 'lat'), lon: parseCoordinate(lat, 'lon') }))
    const { value, error } = attempt(() => ({ lat: parseCoordinate(lat, 'lat'), lon: parseCoordinate(lon, 'lon') }))
    if (error) throw new InputError(error.code, error.message, { suggestion: swapped })
    return value
  }
  return readPosition(lat + lon)
}

function insertedLength(before, after) {
  let start = 0
  while (start < before.length && before[start] === after[start]) start++
  let end = 0
  while (end < Math.min(before.length, after.length) - start && before.at(-1 - end) === after.at(-1 - end)) end++
  return after.length - start - end
}

/** The entry after one box changes. A pasted pair fills both; a pair being typed is left alone, as it is not finished. */
export function withTyped(entry, axis, text) {
  const pasted = insertedLength(entry[axis], text) > 1 && attempt(() => readPosition(text))
  if (pasted.value) return positionEntry(pasted.value)
  // A pair that is only back to front must not be read together with what the other box held.
  if (pasted.error?.suggestion) return { ...positionEntry(null), [axis]: text }
  return { ...entry, [axis]: text, exact: null }
}
