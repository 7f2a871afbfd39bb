import { AXES, KEY_FIELD, partsOf, POSITION_FIELDS } from '../fields.js'
import { guessColumns } from './guessColumns.js'
import { isPlaceholder } from '../rows/cells.js'

const SAMPLES = 20
const MAP_FILE_COLUMNS = { 0: 'name', 1: 'lat', 2: 'lon' }
const FIELD_NAMES = { lat: 'latitude', lon: 'longitude', email: 'email address', label: 'name', is: '' }

/** The fields that give the same figure in another way. */
function rivalsOf(field) {
  if (field === 'position') return POSITION_FIELDS
  if (AXES.includes(field)) return ['position', ...partsOf(field).slice(0, 3)]
  return field?.endsWith('Degrees') ? ['position', field.slice(0, 3)] : []
}

function describeColumns({ headers, rows }) {
  const width = Math.max(headers.length, ...rows.map(({ cells }) => cells.length))
  return Array.from({ length: width }, (_, index) => {
    const samples = []
    for (const { cells } of rows) {
      if (!isPlaceholder(cells[index] ?? '') && samples.push(cells[index]) === SAMPLES) break
    }
    return { index, header: headers[index] ?? '', samples }
  })
}

function missingFields(kind, has) {
  const axes = kind === 'sites' && !has('position') ? AXES : []
  return [KEY_FIELD[kind], ...axes].filter((field) => !has(field) && !has(`${field}Degrees`))
}

function columnQuestion(field, guess) {
  const words = field.split(/(?=[A-Z])/).map((word) => FIELD_NAMES[word] ?? word.toLowerCase())
  return { topic: 'column', field, guess, message: `Which column holds the ${words.join(' ').trim()}?` }
}

/** Each column with its `field`, the user's `choices` first, and a question for each guess that may be wrong. */
export function mapColumns(body, kind, { choices = {}, isMap }) {
  const columns = describeColumns(body)
  const chosen = columns.flatMap((column) => {
    const field = (isMap ? MAP_FILE_COLUMNS : choices)[column.index]
    return field === undefined ? [] : { column, field }
  })
  const overrules = (choice, guess) =>
    choice.column === guess.column || choice.field === guess.field || rivalsOf(choice.field).includes(guess.field)

  const guesses = guessColumns(columns, kind)
    .filter((guess) => !chosen.some((choice) => overrules(choice, guess)))
    // A map file's columns are not shown, so nobody could correct a wrong guess.
    .filter(({ field, isUnsure }) => !isMap || !(isUnsure || POSITION_FIELDS.includes(field)))
  // Of a position given twice, the plain latitude and longitude are used.
  const spare = guesses.flatMap(({ field, column }) =>
    AXES.includes(field) && column.samples[0] ? rivalsOf(field) : []
  )
  const claims = [...chosen, ...guesses.filter(({ field }) => !spare.includes(field))]

  const columnFor = new Map(claims.map(({ field, column }) => [field, column]))
  const fieldOf = new Map([...columnFor].map(([field, column]) => [column, field]))
  const missing = missingFields(kind, (field) => columnFor.has(field))
  return {
    columns: columns.map((column) => ({ ...column, field: fieldOf.get(column) ?? null })),
    missing,
    questions: [
      ...missing.map((field) => columnQuestion(field, null)),
      ...claims.filter(({ isUnsure }) => isUnsure).map(({ field, column }) => columnQuestion(field, column.index))
    ]
  }
}
