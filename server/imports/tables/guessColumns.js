import { axisClaims } from './axisColumns.js'
import { isHeight, isWords, mostly } from './contents.js'
import { isElevation, subjectWords } from './headerWords.js'
import { VOCABULARY } from './vocabulary.js'

const LIKELY_NAME = /\b(?:name|site|city|town|call ?sign|description)\b/

function claimsByMeaning(columns, kind) {
  const words = columns.map(({ header }) => subjectWords(header))
  return VOCABULARY[kind].flatMap(({ field, pattern, holds, isUnsure, tiesWithNext }, order) =>
    columns
      .filter((column) => pattern.test(words[column.index]) && (!holds || mostly(column, holds)))
      .map((column) => ({ column, field, isUnsure, rank: tiesWithNext ? order + 1 : order }))
  )
}

/** With no header for it, the name is a column of words. A description stands in when there is no better. */
function claimName(columns, granted) {
  const fieldOf = (column) => granted.find((claim) => claim.column === column)?.field
  const free = columns.filter((column) => !fieldOf(column) && column.samples.length > 0)
  const wordy = [...free, ...columns.filter((column) => /^desc/.test(subjectWords(column.header)))].filter((column) =>
    mostly(column, isWords)
  )
  const column = wordy.find(({ header }) => LIKELY_NAME.test(subjectWords(header))) ?? wordy[0] ?? free[0]
  const isOnlyChoice = wordy.length === 1 || columns.length === 1
  return column && { column, field: 'name', isUnsure: !isOnlyChoice || column.header !== '' }
}

/** The best column for each field, as `{ column, field, isUnsure }`. */
export function guessColumns(columns, kind) {
  const byMeaning = claimsByMeaning(columns, kind)
  const isKnown = (column) =>
    column.header !== '' && (isElevation(column.header) || byMeaning.some((claim) => claim.column === column))
  const isFilled = ({ column }) => column.samples.length > 0
  const byAxis = kind === 'sites' ? axisClaims(columns, isKnown) : []
  const claims = [...byAxis, ...byMeaning.filter(({ field }) => field !== 'position' || !byAxis.some(isFilled))]

  let granted = []
  const isFree = (column) => granted.every((claim) => claim.column !== column)
  const lacks = (field) => granted.every((claim) => claim.field !== field)

  for (const claim of claims) {
    const rivals = claims.filter(
      (other) => other.field === claim.field && other.column !== claim.column && isFilled(other) && isFree(other.column)
    )
    if (!isFree(claim.column) || !lacks(claim.field) || (!isFilled(claim) && rivals.length > 0)) continue
    granted.push({ ...claim, isUnsure: claim.isUnsure || rivals.some(({ rank }) => rank === claim.rank) })
  }

  const name = kind !== 'recipients' && lacks('name') && claimName(columns, granted)
  if (name) granted = [...granted.filter(({ column }) => column !== name.column), name]

  const bareHeights = columns.find((column) => !column.header && isFree(column) && mostly(column, isHeight))
  if (kind === 'units' && lacks('mastHeight') && bareHeights) {
    granted.push({ column: bareHeights, field: 'mastHeight', isUnsure: true })
  }
  return granted
}
