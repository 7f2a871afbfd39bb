import { attempt, fieldProblems, LIMITS, recordSchemas } from '@mastline/core'

import { AXES, KEY_FIELD } from '../fields.js'
import { quoted } from './cells.js'
import { oldDatumOf } from './datum.js'
import { readRowPosition } from './position.js'
import { VALUE_READERS } from './values.js'

const VIEW_CENTRE = { code: 'view_centre', message: 'The link has no pin, so this is the centre of its map' }

function addPosition(reading, row, conventions) {
  const { value, error } = attempt(readRowPosition, row, conventions)
  if (error) {
    reading.faults.push({ code: 'position', message: error.message })
    if (error.suggestion) reading.suggestion = { ...error.suggestion, fix: 'swap' }
  } else {
    Object.assign(reading.values, { lat: value.lat, lon: value.lon })
    if (value.isViewCentre) reading.cautions.push(VIEW_CENTRE)
  }

  const datum = oldDatumOf(row, conventions)
  const message = `Marked ${datum}, which can be tens of metres or more from GPS positions`
  if (datum) reading.cautions.push({ code: datum === 'NAD27' ? 'nad27' : 'old_datum', message })
}

function addValue(reading, field, row, conventions) {
  const text = conventions.cell(row, field)
  const { value, error } = attempt(VALUE_READERS[field], text, row, conventions)
  if (!error) {
    for (const key of Object.keys(value)) reading.values[key] ||= value[key]
  } else if (field === 'operatorPhone') {
    reading.cautions.push({ code: 'phone', message: `The phone ${quoted(text)} is left out. ${error.message}` })
  } else {
    reading.faults.push({ code: field, message: `${quoted(error.text ?? text)}: ${error.message}` })
  }
}

/** Adds what the form would say about the values, unless reading their cells has already failed. */
function addFormProblems({ values, faults }, kind) {
  const problems = fieldProblems(recordSchemas[kind].safeParse(values).error?.issues ?? [])
  for (const [key, message] of Object.entries(problems)) {
    if (AXES.includes(key) || faults.some(({ code }) => code === key)) continue
    const isText = typeof values[key] === 'string' && values[key] !== ''
    faults.push({ code: key.replace(/M$/, ''), message: isText ? `${quoted(values[key])}: ${message}` : message })
  }
}

/** What a row says: the `values` of the fields that the file has, the `faults` that refuse it, and `cautions`. */
export function readRow(row, kind, conventions) {
  const label = conventions.cell(row, KEY_FIELD[kind]) || (row.cells.find(Boolean) ?? '')
  const reading = {
    line: row.line,
    label: label.slice(0, LIMITS.nameLength).replace(/\s+/g, ' '),
    id: conventions.cell(row, 'id').toLowerCase(),
    values: {},
    faults: row.fault ? [row.fault] : [],
    cautions: row.doubt ? [row.doubt] : [],
    suggestion: null
  }
  if (row.fault) return reading

  if (kind === 'sites') addPosition(reading, row, conventions)
  for (const field of Object.keys(VALUE_READERS).filter(conventions.has)) addValue(reading, field, row, conventions)
  addFormProblems(reading, kind)
  return reading
}
