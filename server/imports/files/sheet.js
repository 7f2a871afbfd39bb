import { LIMITS } from '@mastline/core'

import { unguardText } from '../../exports/textGuard.js'
import { tooLarge, tooManyRows } from '../refusals.js'

export const MOST_COLUMNS = 200

/** The limit on rows, with room for titles and footnotes. */
export const MOST_LINES = LIMITS.import.rows + 100

const tidyCell = (text) => unguardText(text.replaceAll('\0', '').trim())

/** A row with its number, as a spreadsheet shows it. Null when it is empty. */
export function toRow(texts, line) {
  const cells = texts.map(tidyCell)
  const usedWidth = cells.findLastIndex(Boolean) + 1
  return usedWidth === 0 ? null : { line, cells: cells.slice(0, usedWidth), width: cells.length }
}

/** A sheet. Its `refusal` is thrown only if it is the one to import. */
export function toSheet(rows, details) {
  const isTooWide = rows.some(({ cells }) => cells.length > MOST_COLUMNS)
  if (!isTooWide && rows.length <= MOST_LINES) return { rows, ...details }
  return {
    ...details,
    rows: rows.slice(0, MOST_LINES).map((row) => ({ ...row, cells: row.cells.slice(0, MOST_COLUMNS) })),
    refusal: isTooWide
      ? tooLarge(`That file has more than ${MOST_COLUMNS} columns. Keep only those you need.`)
      : tooManyRows()
  }
}
