import { AXES } from '../fields.js'

const OLD_DATUM = /\(?(?<![a-z])(?:nad[ _-]?(?:19)?27|ed[ _-]?50|osgb[ _-]?36|agd[ _-]?(?:66|84))\)?/gi
const GPS_DATUM = /nad[ _-]?(?:19)?83|wgs/i

export const withoutOldDatum = (text) => text.replace(OLD_DATUM, '')

/** The datum that a text names, such as "NAD27", if it is one that differs from GPS. */
export function oldDatumIn(text) {
  const [name] = (!GPS_DATUM.test(text) && text.match(OLD_DATUM)) || []
  return name?.replace(/[\W_]|19/g, '').toUpperCase()
}

/** A row's own mark comes before what the headers or titles say. */
export function oldDatumOf(row, { cell, oldDatum }) {
  const datum = cell(row, 'datum').replace(/^(?=\d)/, 'NAD')
  const marks = [datum, ...['position', ...AXES].map((field) => cell(row, field))].join()
  return GPS_DATUM.test(marks) ? undefined : (oldDatumIn(marks) ?? oldDatum)
}
