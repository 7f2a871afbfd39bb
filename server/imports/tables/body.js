import { isData, isEmail, isId } from './contents.js'
import { filledCount, findHeader } from './findHeader.js'

const REMARK =
  /^(?:```|# |\/\/|[†‡©]|(?:notes?|sources?) ?:|(?:last )?(?:updated|exported|revised|printed|generated)\b|page \d)/i
const RULE = /^[-=_: ]+$/
const TOTAL = /^(?:grand |sub-?)?totals?(?::.*)?$/i

const SHIFTED = {
  code: 'extra_cells',
  message: 'This row has more cells than the header. Put quotes around any value that holds the separator'
}
const CUT_SHORT = { code: 'cut_off', message: 'The file ends part-way through this row, so it may be cut off' }

const firstText = ({ cells }) => cells.find(Boolean)

/** A title, footnote, rule or total. In doubt a row is kept, so that the user sees it. */
function isRemark(row, index, rows, isWide) {
  const text = firstText(row)
  if (RULE.test(row.cells.join(''))) return true
  if (TOTAL.test(text)) return !row.cells.some((cell) => isId(cell) || isEmail(cell))
  if (filledCount(row) > 1) return false

  const isSetApart = index === 0 ? rows[1]?.line > row.line + 1 : rows[index - 1].line < row.line - 1
  const isCaption = text.split(' ', 5).length === 5 || (index === 0 && rows[1]?.cells.some(isData))
  const readsAsRemark =
    REMARK.test(text) || (text.startsWith('*') && (isWide || isSetApart)) || (isWide && isSetApart && isCaption)
  return readsAsRemark && !isData(text)
}

/** Marks the rows of a comma- or semicolon-separated file whose cells cannot be trusted to lie under their headers. */
function checkWidths(rows, header, { delimiter, text }) {
  if (!delimiter || delimiter === '\t') return rows
  const width = header?.width ?? rows[0]?.width
  const isOnlyLastShort = rows.findIndex((row) => row.width < width) === rows.length - 1
  // Some programs end every row but the header with a separator.
  const usualWidth = rows.every((row) => row.width > width) ? width + 1 : width
  return rows.map((row) => {
    if (header && row.cells.length > width) return { ...row, fault: SHIFTED }
    if (header && row.width > usualWidth) return { ...row, doubt: SHIFTED }
    return isOnlyLastShort && row.width < width && !text.endsWith('\n') ? { ...row, doubt: CUT_SHORT } : row
  })
}

/** A sheet's headers, the rows that are records, and the text of the `remarks` around them. */
export function findBody(sheet, kind) {
  if (sheet.headers) return { headers: sheet.headers, rows: sheet.rows, remarks: '' }

  const header = findHeader(sheet.rows, kind)
  const top = sheet.rows.slice(0, header?.end ?? 0)
  const rest = sheet.rows.slice(top.length)
  // Printed lists repeat their top rows on every page.
  const topLines = new Set(top.map(({ cells }) => cells.join()))
  const isWide = sheet.rows.some((row) => filledCount(row) > 1)
  const records = new Set(
    rest.filter((row, index) => !topLines.has(row.cells.join()) && !isRemark(row, index, rest, isWide))
  )

  return {
    headers: header?.headers ?? [],
    rows: checkWidths([...records], header, sheet),
    remarks: sheet.rows.flatMap((row) => (records.has(row) ? [] : row.cells)).join(' ')
  }
}
