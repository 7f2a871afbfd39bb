import { attempt, fields, parseCoordinate, parseHeight, parsePosition } from '@mastline/core'

import { heightUnitIn, plainNumber, yesOrNo } from '../rows/cells.js'
import { withoutOldDatum } from '../rows/datum.js'

export const isId = (text) => fields.id.safeParse(text).success

export const isEmail = (text) => /\S@\S/.test(text)

export const isPhone = (text) =>
  /^\+?[\d(][\d ().-]{8,20}$/.test(text) && /(?:\d\D*){9}/.test(text) && !/^\d+\.\d+$/.test(text)

export function isPosition(text) {
  const { error } = attempt(parsePosition, withoutOldDatum(text))
  return !error || Boolean(error.suggestion)
}

export const isCoordinate = (text, axis) => !attempt(parseCoordinate, plainNumber(text), axis).error

export const isAnyCoordinate = (text) => isCoordinate(text, 'lon') || isCoordinate(text, 'lat')

export const isHeight = (text) => !attempt(parseHeight, text, 'm', '.').error

export const isHeightUnit = (text) => /^[a-z.]+$/i.test(text) && Boolean(heightUnitIn(text))

export const isYesOrNo = (text) => yesOrNo(text) !== undefined

export const isWords = (text) =>
  /\p{L}/u.test(text) && !isEmail(text) && !isId(text) && !isAnyCoordinate(text) && !isPosition(text)

/** True for a cell that no title or header would hold. */
export const isData = (text) =>
  /^\S+@\S+$/.test(text.slice(0, 300)) ||
  isId(text) ||
  (/\d\D+\d/.test(text) && (isAnyCoordinate(text) || isPosition(text)))

/** Whether a column's samples are of a sort, allowing for some bad rows. False for an empty column. */
export const mostly = ({ samples }, isOfSort) =>
  samples.length > 0 && samples.filter((text) => isOfSort(text)).length >= samples.length / 2
