import { phoneCountries } from '@mastline/core'

import { IMPORT_FIELDS } from './fields.js'
import { readSheets } from './files/readSheets.js'
import { doubtRows } from './plan/doubts.js'
import { planRows } from './plan/planRows.js'
import { settleConventions } from './rows/conventions.js'
import { readRow } from './rows/readRow.js'
import { chooseTable } from './tables/chooseTable.js'

const SAMPLE_LENGTH = 80

// Named here, as Hermes has no Intl.DisplayNames.
const regionNames = new Intl.DisplayNames('en', { type: 'region' })
const COUNTRIES = phoneCountries()
  .map((value) => ({ value, label: regionNames.of(value) }))
  .sort((one, other) => one.label.localeCompare(other.label, 'en'))

/** What importing `bytes` would do to the `stored` records of a kind. Throws an InputError for a file it cannot use. */
export async function previewImport({ bytes, kind, options = {}, stored = [] }) {
  const sheets = await readSheets(Buffer.from(bytes), kind)
  const table = chooseTable(sheets, kind, options)
  const { conventions, questions } = settleConventions(table, options, stored)
  const readings = table.rows.map((row) => readRow(row, kind, conventions))
  const { isMap, name = null } = table.sheet

  return {
    columns: (isMap ? [] : table.columns).map(({ index, header, samples, field }) => ({
      index,
      header: header.slice(0, SAMPLE_LENGTH) || null,
      sample: samples[0]?.slice(0, SAMPLE_LENGTH) ?? '',
      field
    })),
    fields: IMPORT_FIELDS[kind],
    sheets: sheets.flatMap((sheet) => sheet.name ?? []),
    sheet: name,
    countries: conventions.has('operatorPhone') ? COUNTRIES : undefined,
    questions: [...table.questions, ...questions],
    rows: planRows(kind, kind === 'sites' ? doubtRows(readings, stored, options) : readings, stored)
  }
}
