import { headerWords } from './headerWords.js'

const AXIS_WORDS = {
  lat: /\b(?:lat|latt?itude?|breite|breitengrad)(?:\b|\d|dd|dms|deg|min|sec|dir)|^(?:point )?y(?: coord\w*)?$/,
  lon: /\b(?:lon|long|lng|longt?itude?|lange|langengrad)(?:\b|\d|dd|dms|deg|min|sec|dir)|^(?:point )?x(?: coord\w*)?$/
}
const PART_WORDS = {
  Degrees: /deg(?:s|rees?)?\b|\bd\b/,
  Minutes: /min(?:s|utes?)?\b|\bmm?\b/,
  Seconds: /sec(?:s|onds?)?\b|\bss\b/,
  Direction: /dir(?:ection)?\b|\b(?:hem\w*|ref|n ?s|e ?w)$/
}
const NEGATIVE_SIDE = { lat: /\b(?:s|south)\b/, lon: /\b(?:w|west)\b/ }
const POSITIVE_SIDE = { lat: /\b(?:n|north)\b/, lon: /\b(?:e|east)\b/ }
const EXPLAINS_SIGN = /neg|minus|[(=, ]-(?! )|- ?[=)]|- for/i
const BARE_PART = /^(?:mm?|min(?:s|utes?)?|ss?|sec(?:s|onds?)?|dir(?:ection)?|hem\w*|n ?s|e ?w)?$/
const WHOLE_FORMAT = /\bdd? mm?\b|\bdecimal deg/

/** The axes that a header names, in its order. */
export function axesIn(header) {
  const words = headerWords(header)
  return Object.keys(AXIS_WORDS)
    .filter((axis) => AXIS_WORDS[axis].test(words) && !/\b(?:name|desc\w*|notes?)\b/.test(words))
    .sort((one, other) => words.search(AXIS_WORDS[one]) - words.search(AXIS_WORDS[other]))
}

/** True for "Longitude (W)", whose unsigned numbers are west. False for "Longitude (W is negative)". */
export function namesNegativeSide(header, axis) {
  const words = headerWords(header).replace(/\bd m s\b/, '')
  return NEGATIVE_SIDE[axis].test(words) && !POSITIVE_SIDE[axis].test(words) && !EXPLAINS_SIGN.test(header)
}

/** True for an empty header, and for one like "Min" that only continues the column before it. */
export const isBarePart = (header) => BARE_PART.test(headerWords(header))

/** The position field that each header names, or null. A bare "Min" belongs to the axis on its left. */
export function axisFields(headers) {
  let previous = null
  return headers.map((header) => (previous = axisField(header, previous)))
}

function axisField(header, previous) {
  const words = headerWords(header.replace(/["″”]|''/, ' sec ').replace(/['′’]/, ' min '))
  const axes = axesIn(header)
  if (axes.length === 2) return 'position'
  if (/^(?:n ?s|e ?w)$/.test(words)) return words.startsWith('n') ? 'latDirection' : 'lonDirection'

  const parts = Object.keys(PART_WORDS).filter((part) => PART_WORDS[part].test(words))
  const previousAxis = /^(?:lat|lon)/.exec(previous)?.[0]
  const axis = axes[0] ?? previousAxis
  if (previous === `${axis}Minutes` && /\bs$/.test(words)) return `${axis}Seconds`

  const part = parts.length === 1 && !WHOLE_FORMAT.test(words) ? parts[0] : ''
  if (axes.length === 1) return axis + part
  return axis && part && BARE_PART.test(words) ? axis + part : null
}
