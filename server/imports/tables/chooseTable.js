import { LIMITS } from '@mastline/core'

import { readAddressList } from '../files/addressList.js'
import { tooManyRows, unreadable } from '../refusals.js'
import { axesIn } from './axisHeaders.js'
import { findBody } from './body.js'
import { mapColumns } from './mapColumns.js'
import { quoted } from '../rows/cells.js'

const SHEET_NAMES = {
  sites: /site|tower|receive|\brx/i,
  units: /unit|truck|\bvan|fleet|vehicle/i,
  recipients: /recipient|mail|contact|notif/i
}

function toTable(sheet, kind, choices) {
  const body = findBody(sheet, kind)
  return { sheet, ...body, ...mapColumns(body, kind, { choices, isMap: sheet.isMap }) }
}

/** How much a table looks like a list of this kind. */
function likeness({ sheet, headers, rows, columns, missing }, kind) {
  const isOtherKind = kind !== 'sites' && headers.some((header) => axesIn(header).length > 0)
  const fields = columns.filter(({ field }) => field)
  const isEmptySheet = rows.length === 0 && Boolean(sheet.name)
  return (
    100 * (!isEmptySheet && missing.length === 0) +
    40 * SHEET_NAMES[kind].test(sheet.name ?? '') -
    20 * (isOtherKind && Boolean(sheet.name)) +
    fields.length +
    fields.filter(({ header }) => header).length -
    missing.length
  )
}

function likeliestSheet(sheets, kind) {
  const tables = sheets.map((sheet) => toTable(sheet, kind))
  const best = tables.reduce((best, table) => (likeness(table, kind) > likeness(best, kind) ? table : best))
  const isAddressList =
    kind === 'recipients' && best.headers.length === 0 && /@[^@\n]*@|<\S{1,64}@/.test(best.sheet.text)
  return isAddressList ? readAddressList(best.sheet.text) : best.sheet
}

/** The table to import: its sheet, its record rows and its mapped columns. */
export function chooseTable(sheets, kind, options) {
  const isEmpty = sheets.length === 0 || sheets.some(({ rows }) => rows.length === 0)
  if (isEmpty) throw unreadable('That file is empty. Choose one that holds the list.')
  const offered = sheets.filter(({ name }) => !name || !options.sheet || name === options.sheet)
  if (offered.length === 0)
    throw unreadable(`That workbook has no sheet named ${quoted(options.sheet)}. Choose another.`)

  const table = toTable(likeliestSheet(offered, kind), kind, options.columns)
  if (table.sheet.refusal) throw table.sheet.refusal
  if (table.rows.length > LIMITS.import.rows) throw tooManyRows()
  // With other sheets to choose from, an answer serves better than a refusal.
  if (table.sheet.name && sheets.length > 1) return table

  if (table.rows.length === 0) throw unreadable(`That file has only headings. Add the ${kind} below them.`)
  if (table.columns.length === 1 && table.missing.includes('lat')) {
    throw unreadable('No positions were found. Give each site a row, with its name, latitude and longitude in columns.')
  }
  return table
}
