import Papa from 'papaparse'

import { asText, EXPORT_HEADERS } from './columns.js'
import { guardText } from './textGuard.js'

// Without it Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\ufeff'

const asCell = (value) => (typeof value === 'number' ? value : guardText(asText(value)))

// A spreadsheet set to another separator would start a new cell, and perhaps a formula, at one of these.
const needsQuotes = (cell) => /[;\t]/.test(cell)

export function writeCsv(records, kind) {
  const headers = EXPORT_HEADERS[kind]
  const rows = records.map((record) => Object.keys(headers).map((field) => asCell(record[field])))
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.values(headers), ...rows], { quotes: needsQuotes })}\r\n`
}
