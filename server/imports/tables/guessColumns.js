import { axisClaims } from './axisColumns.js'
import { isHeight, isWords, mostly } from './contents.js'
import { isElevation, subjectWords } from './headerWords.js'
import { VOCABULARY } from './vocabulary.js'

const LIKELY_NAME = /\b(?:name|site|city|town|call ?sign|description)\b/

const isFilled = ({ column }) => column.samples.length > 0
const isFree = (column, claims) => claims.every((claim) => claim.column !== column)
const lacks = (field, claims) => claims.every((claim) => claim.field !== field)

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
  const free = columns.filter((column) => isFree(column, granted) && column.samples.length > 0)
  const wordy = [...free, ...columns.filter((column) => /^desc/.test(subjectWords(column.header)))].filter((column) =>
    mostly(column, isWords)
  )
  const column = wordy.find(({ header }) => LIKELY_NAME.test(subjectWords(header))) ?? wordy[0] ?? free[0]
  const isOnlyChoice = wordy.length === 1 || columns.length === 1
  return column && { column, field: 'name', isUnsure: !isOnlyChoice || column.header !== '' }
}

function claimMastHeight(columns, granted) {
  const column = columns.find((column) => !column.header && isFree(column, granted) && mostly(column, isHeight))
  return column && { column, field: 'mastHeight', isUnsure: true }
}

/** One column for each field and one field for each column, the earliest claims first. A tie leaves it unsure. */
function grant(claims) {
  const hasOneUse = ({ column, field }) => claims.every((claim) => claim.column !== column || claim.field === field)
  const granted = []

  for (const claim of claims) {
    if (!isFree(claim.column, granted) || !lacks(claim.field, granted)) continue
    const rivals = claims.filter(
      (other) =>
        other.field === claim.field && other.column !== claim.column && isFilled(other) && isFree(other.column, granted)
    )
    if (!isFilled(claim) && rivals.some(hasOneUse)) continue
    granted.push({ ...claim, isUnsure: claim.isUnsure || rivals.some(({ rank }) => rank === claim.rank) })
  }
  return granted
}

/** The best column for each field, as `{ column, field, isUnsure }`. */
export function guessColumns(columns, kind) {
  const byMeaning = claimsByMeaning(columns, kind)
  const isKnown = (column) => column.header !== '' && (isElevation(column.header) || !isFree(column, byMeaning))
  const byAxis = kind === 'sites' ? axisClaims(columns, isKnown) : []
  let granted = grant([...byAxis, ...byMeaning.filter(({ field }) => field !== 'position' || !byAxis.some(isFilled))])

  const name = kind !== 'recipients' && lacks('name', granted) && claimName(columns, granted)
  if (name) granted = [...granted.filter(({ column }) => column !== name.column), name]

  const mastHeight = kind === 'units' && lacks('mastHeight', granted) && claimMastHeight(columns, granted)
  return mastHeight ? [...granted, mastHeight] : granted
}
