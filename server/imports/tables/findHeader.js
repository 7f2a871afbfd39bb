import { axisFields } from './axisHeaders.js'
import { isData } from './contents.js'
import { isElevation, subjectWords } from './headerWords.js'
import { VOCABULARY } from './vocabulary.js'

const ROWS_SEARCHED = 50
const UNIT_CELL = /^[([]?(?:[-–—]?|m|ft|feet|met(?:er|re)s|dd|dms|(?:°|(?:decimal )?deg(?:rees)?)? ?[nsew]?)[)\]]?$/i

export const filledCount = ({ cells }) => cells.filter(Boolean).length

/** What each header seems to name, going by its words alone. */
function subjectsOf(headers, kind) {
  const positions = kind === 'sites' ? axisFields(headers) : []
  return headers.map((header, index) => {
    const words = subjectWords(header)
    const known = words && VOCABULARY[kind].find(({ pattern, isCatchAll }) => !isCatchAll && pattern.test(words))
    return positions[index] ?? (known?.field || (isElevation(header) && 'elevation'))
  })
}

const knownCount = (headers, kind) => new Set(subjectsOf(headers, kind).filter(Boolean)).size

/** One header from two rows. A merged cell of the upper row spans the blanks to its right. */
function stack(upper, lower, kind) {
  let group = ''
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    group = upper[index] || group
    if (!/[\p{L}°]/u.test(lower[index] ?? '')) return upper[index] ?? ''
    const both = `${group} ${lower[index]}`
    const [alone, together] = [lower[index], both].map((header) => subjectsOf([header], kind)[0])
    return together && (!alone || (upper[index] && together === 'elevation')) ? both : lower[index]
  })
}

/** "Live 1, Van" names a vehicle, and so does any row above another like it. */
function isRecord(row, below, kind) {
  const subjects = subjectsOf(row.cells, kind)
  if (!subjects[0] && /\d$/.test(row.cells[0])) return true
  return (
    knownCount(row.cells, kind) === 1 &&
    filledCount(row) > 1 &&
    subjects.join() === subjectsOf(below?.cells ?? [], kind).join()
  )
}

function readingsAt(index, rows, kind) {
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]]
  const known = knownCount(row.cells, kind)
  const startsBlock = !above || above.line < row.line - 1 || filledCount(above) < filledCount(row)
  const isOneCell = filledCount(row) === 1 && !isElevation(row.cells.at(-1))
  const isTitle = isOneCell && below && filledCount(below) > 1
  if (known === 0 || isTitle || isRecord(row, below, kind)) return []
  if (known === 1 && !startsBlock && !/^name/i.test(row.cells[0])) return []

  const isJoined = below?.line === row.line + 1
  const alone = { headers: row.cells, width: row.width, end: index + 1, score: known + (isJoined ? 0.25 : 0) }
  if (!isJoined || isOneCell || below.cells.some(isData)) return [alone]

  const nameIndex = subjectsOf(row.cells, kind).indexOf('name')
  const isUnitsRow = below.cells.every((cell) => UNIT_CELL.test(cell)) && !/\w/.test(below.cells[nameIndex] ?? '')
  const headers = stack(row.cells, below.cells, kind)
  const winsTie = isUnitsRow || knownCount(below.cells, kind) > 1
  const score = knownCount(headers, kind) + (winsTie ? 0.5 : 0)
  return [alone, { headers, width: Math.max(row.width, below.width), end: index + 2, score }]
}

/** The header of one or two rows that names the most, with the index of the row after it. Null when there is none. */
export function findHeader(rows, kind) {
  const top = rows.slice(0, ROWS_SEARCHED)
  const readings = top.flatMap((row, index) => (row.cells.some(isData) ? [] : readingsAt(index, rows, kind)))
  const best = readings.reduce((best, reading) => (reading.score > best.score ? reading : best), readings[0])
  if (!best) return null

  // With records above it, a single known word is a record too.
  const followsData = top.slice(0, best.end).some(({ cells }) => cells.some(isData))
  return followsData && best.score < 2 ? null : best
}
