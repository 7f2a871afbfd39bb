import { zipSync } from 'fflate'
import readExcelFile from 'read-excel-file/universal'

import { unreadable } from '../refusals.js'
import { toRow, toSheet } from './sheet.js'

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30)
const HOUR_MS = 3_600_000
const EXCEL_DIGITS = 15

function dateText(date) {
  // Excel keeps an angle typed as 40:02:30.1 as that many hours.
  const ms = date - EXCEL_EPOCH_MS
  if (ms < 0 || !(ms <= 180 * HOUR_MS)) return date.toJSON()?.slice(0, 10) ?? ''
  return [Math.floor(ms / HOUR_MS), Math.floor(ms / 60_000) % 60, (ms % 60_000) / 1000].join(':')
}

function cellText(value) {
  if (value instanceof Date) return dateText(value)
  return String(typeof value === 'number' ? Number(value.toPrecision(EXCEL_DIGITS)) : (value ?? ''))
}

/** The sheets of an unpacked .xlsx file that hold anything. */
export async function readWorkbook(files) {
  // The reader has no size limit of its own, so it gets an archive of what has already passed ours.
  const sheets = await readExcelFile(zipSync(files, { level: 0 })).catch(() => {
    throw unreadable('That workbook cannot be read. Open it, and save it again as .xlsx or CSV.')
  })
  return sheets.flatMap(({ sheet: name, data }) => {
    const rows = data.flatMap((values, index) => toRow(values.map(cellText), index + 1) ?? [])
    return rows.length > 0 ? toSheet(rows, { name }) : []
  })
}
