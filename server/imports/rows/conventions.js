import { attempt, guessPhoneCountry, parsePhone } from '@mastline/core'

import { POSITION_FIELDS } from '../fields.js'
import { heightUnitIn } from './cells.js'
import { positionConventions, readRowPosition } from './position.js'

const PHONES_SAMPLED = 20
const TALLEST_USUAL_MAST_M = 25
const NUMERIC_FIELDS = [...POSITION_FIELDS, 'antennaHeight', 'mastHeight']

const isInUnitedStates = ({ lat, lon }) => lat > 17 && lon < -64

/** The decimal mark of the table's numbers, where they or the format show it. */
function findDecimalMark({ sheet, columns }) {
  const numbers = columns.flatMap(({ field, samples }) => (NUMERIC_FIELDS.includes(field) ? samples : []))
  const marks = new Set(numbers.flatMap((text) => /^-?\d+([.,])(?:\d\d?|\d{4,})$/.exec(text)?.[1] ?? []))
  // A workbook's true numbers always come with a point, but its text cells can use either.
  if (!sheet.delimiter) return marks.has(',') ? undefined : '.'
  if (marks.size === 0 && sheet.delimiter === ',') return '.'
  return marks.size === 1 ? [...marks][0] : undefined
}

function settleHeightUnit({ rows, columns }, options, conventions) {
  const column = columns.find(({ field }) => field?.endsWith('Height'))
  const stated = column && (heightUnitIn(column.header) ?? options.heightUnit)
  if (!column || stated) return { value: stated }

  const { cell } = conventions
  const unitOf = (row) => heightUnitIn(cell(row, column.field)) ?? heightUnitIn(cell(row, 'heightUnit'))
  const bare = rows.filter((row) => /[1-9]/.test(cell(row, column.field)) && !unitOf(row))
  if (bare.length === 0) return { value: 'm' }

  const suggestsFeet = (row) =>
    column.field === 'mastHeight'
      ? parseFloat(cell(row, column.field)) > TALLEST_USUAL_MAST_M
      : isInUnitedStates(attempt(readRowPosition, row, conventions).value ?? {})
  const guess = rows.map(unitOf).find(Boolean) ?? (bare.some(suggestsFeet) ? 'ft' : 'm')
  return { value: guess, question: { topic: 'heightUnit', guess } }
}

function settlePhoneCountry({ rows }, options, { cell }, stored) {
  if (options.phoneCountry !== undefined) return { value: options.phoneCountry }

  const numbers = rows.map((row) => cell(row, 'operatorPhone')).filter((text) => text.replace(/\D/g, '').length >= 7)
  const local = numbers.filter((text) => !text.includes('+') && attempt(parsePhone, text).error)
  if (local.length === 0) return { value: null }

  const known = [numbers.filter((text) => text.includes('+')), stored.flatMap((site) => site.operatorPhone ?? [])]
  const sample = (list) => list.slice(0, PHONES_SAMPLED)
  const guess = guessPhoneCountry(sample(local), known.flatMap(sample))
  return { value: guess, question: { topic: 'phoneCountry', guess, sample: local[0] } }
}

/** What holds for every row of a table, and the questions about what the file and the options leave open. */
export function settleConventions(table, options, stored) {
  const indexOf = new Map(table.columns.map(({ field, index }) => [field, index]))
  const conventions = {
    has: (field) => indexOf.has(field),
    cell: ({ cells }, field) => cells[indexOf.get(field)] ?? '',
    samples: (field) => table.columns[indexOf.get(field)].samples,
    isPlainList: table.columns.length === 1 && table.headers.length === 0,
    decimalMark: findDecimalMark(table),
    ...positionConventions(table)
  }
  const heightUnit = settleHeightUnit(table, options, conventions)
  const phoneCountry = settlePhoneCountry(table, options, conventions, stored)

  return {
    conventions: { ...conventions, heightUnit: heightUnit.value, phoneCountry: phoneCountry.value },
    questions: [heightUnit.question, phoneCountry.question].filter(Boolean)
  }
}
