import { LIMITS } from '../limits.js'
import { readLines } from './pastedList.js'
import * as field from '../schemas/fields.js'

const LONGEST_PIECE = 8000
const LABEL = field.line(LIMITS.nameLength)

const MAIL_HEADER = /^(?:to|cc|bcc|from|reply-to):\s*/i
const COLUMN_HEADER = /(?:^|[\t,;])\W{0,2}e-?mails?(?: address(?:es)?)?\W{0,2}(?:[\t,;]|$)/i
// Text up to a separator, and that separator. Quotes and brackets shield the separators in a name.
const PIECE = /((?:"[^"@]{0,200}"|\([^()@]{0,200}\)|[^,;\t])+)([,;\t]\s*)?/g
const WORD = /<[^<>]*>|[^\s<>()[\]"“”]+/g
const LACKS_AT_SIGN = /^\S+\.[a-z]{2,}$|[ ([]at[ )\]].*\.[a-z]{2,}$/

const bareAddress = (word) =>
  word
    .replace(/^<\s*|\?\w+=.*|[.:>\s]{1,4}$/g, '')
    .replace(/^['‘](.*)['’]$/, '$1')
    .replace(/^(?:mailto|smtp):/i, '')

function tidyLabel(text) {
  const unwrapped = text
    .replace(/\\?["“”]|[<>]|\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ :|–—-]{1,3}|[ :|–—-]{1,3}$/g, '')
    .replace(/^'(.*)'$|^\(([^()]*)\)$/, '$1$2')
  return LABEL.parse(unwrapped.normalize('NFC').slice(0, LIMITS.nameLength))
}

/** The would-be addresses between two separators, and the words around them. */
function readPiece(text) {
  const isAddress = (word) => word.includes('@') || word.startsWith('<')
  const words = text.match(WORD) ?? []
  const others = words.filter((word) => !isAddress(word))
  // "night desk@example.com" is more likely a slip than a name and an address.
  const hasStraySpace =
    words.length === 2 && others.length === 1 && /^[a-z\d._]+$/.test(others[0]) && !/[<(["]/.test(text)
  if (text.length > LONGEST_PIECE || hasStraySpace) return { addresses: [text], label: '' }
  if (!words.some(isAddress) && LACKS_AT_SIGN.test(text)) return { addresses: [text], label: '' }

  const bracketed = words.filter((word) => word.startsWith('<'))
  const isMeant = (word) => isAddress(word) || (bracketed.length === 0 && LACKS_AT_SIGN.test(word))
  return {
    // In `"a@example.com" <b@example.com>` the first is only a name.
    addresses: bracketed.length === 1 && /^["'“]/.test(text) ? bracketed : words.filter(isMeant),
    label: tidyLabel(text.replace(WORD, (word) => (isMeant(word) ? '' : word)))
  }
}

/** Whether a piece with no address is the start of the next one's name: "Control, Master <…>", or cells of a row. */
function leadsInto(piece, next) {
  if (piece.addresses.length > 0) return false
  return piece.separator.startsWith(';') ? piece.separator === ';' && !next.text.includes('<') : true
}

function readEntries(line) {
  const entries = []
  for (const [, untrimmed, separator = ''] of line.matchAll(PIECE)) {
    const text = untrimmed.trim()
    const piece = { text, separator, ...readPiece(text) }
    // A cell of digits beside an address is a row number or a phone, not part of the name.
    const isFiller = line.includes('@') ? !/[^\d\s()+.-]/.test(piece.label) : !piece.label
    if (isFiller && piece.addresses.length === 0) continue

    const previous = entries[entries.length - 1]
    if (previous && leadsInto(previous, piece)) {
      const joint = entries.pop().separator.startsWith(',') ? ', ' : ' '
      piece.label = tidyLabel([previous.label, piece.label].filter(Boolean).join(joint))
      piece.text = `${previous.text}${joint}${text}`
    }
    entries.push(piece)
  }

  // A row with its address first has the name, and perhaps more, in later cells.
  const [first, rest] = entries
  if (entries.length !== 2 || rest.addresses.length > 0 || first.text.includes('<') || first.separator === '; ') {
    return entries
  }
  return [{ ...first, label: first.label || rest.label }]
}

/** Addresses as a mail program or spreadsheet copies them, each once. The unusable become `{ text, message }` problems. */
export function parseRecipients(text) {
  const { lines, problems } = readLines(text)
  const entries = lines
    .filter((line) => line.includes('@') || !COLUMN_HEADER.test(line))
    .flatMap((line) => readEntries(line.replace(MAIL_HEADER, '')))
  const labels = new Map()

  for (const { text, addresses, label } of entries) {
    if (addresses.length === 0) problems.push({ text, message: 'There is no email address here' })
    for (const address of addresses) {
      const { data: email, error } = field.email.safeParse(bareAddress(address))
      if (error) problems.push({ text: addresses.length === 1 ? text : address, message: error.issues[0].message })
      else if (!labels.get(email)) labels.set(email, /^(?:and|or|[&/])$/.test(label) ? '' : label)
    }
  }
  return { recipients: [...labels].map(([email, label]) => ({ email, label })), problems }
}
