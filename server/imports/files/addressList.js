import { parseRecipients } from '@mastline/core'

import { toSheet } from './sheet.js'

/** A sheet from addresses as a mail program copies them, several to a line. Rows are numbered in turn. */
export function readAddressList(text) {
  const { recipients, problems } = parseRecipients(text)
  const rows = [
    ...recipients.map(({ email, label }) => ({ cells: [email, label] })),
    ...problems.map(({ text, message }) => ({ cells: [text], fault: { code: 'email', message } }))
  ]
  return toSheet(
    rows.map((row, index) => ({ ...row, line: index + 1 })),
    { headers: ['Email', 'Name'] }
  )
}
