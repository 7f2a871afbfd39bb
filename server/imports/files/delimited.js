import Papa from 'papaparse'

import { unreadable } from '../refusals.js'
import { MOST_LINES, toRow, toSheet } from './sheet.js'

// The comma comes last, as it also turns up in names and numbers.
const DELIMITERS = ['\t', ';', '|', ',']

const openQuote = (line) =>
  unreadable(`A quotation mark on line ${line} is not closed, so the file may be cut off. Mend it, or save it again.`)

/** Papaparse sees a quoted cell only when the quote comes straight after the delimiter. */
const withoutSpaceBeforeQuotes = (text, delimiter) =>
  text.replace(new RegExp(`(^|[${delimiter}]) {0,8}("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')

function splitAt(delimiter, text) {
  const rows = []
  let line = 0
  let refusal

  Papa.parse(withoutSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const row = toRow(data, ++line)
      if (row) rows.push(row)
      if (errors.length > 0) refusal = openQuote(line)
      if (refusal || rows.length > MOST_LINES) parser.abort()
    }
  })
  return toSheet(rows, { text, delimiter, refusal })
}

function shareOfRowsSplit({ rows }) {
  const share = rows.filter(({ width }) => width > 1).length / rows.length
  return share >= 0.5 ? share : 0
}

/** A sheet for each delimiter that the text may use, the likeliest first. What the columns hold decides among them. */
export function readDelimited(anyLineEnds) {
  const text = anyLineEnds.replace(/\r\n?/g, '\n').replace(/^"?sep=.*/i, '')
  return DELIMITERS.filter((delimiter) => delimiter === '\t' || text.includes(delimiter))
    .map((delimiter) => splitAt(delimiter, text))
    .sort((one, other) => shareOfRowsSplit(other) - shareOfRowsSplit(one))
}
