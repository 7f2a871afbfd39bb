import { foldName } from '@mastline/core'

const PLACEHOLDER = /^(?:[-–—?]*|n\/?a|none|null|unknown|tb[acd])$/i
const EXPONENT_FORM = /^[-+]?\d(?:[.,](\d+))?e([-+]?\d+)$/i
const ACCOUNTING_NEGATIVE = /^\(([\d.,]+)\)$|^([\d.,]+)-$/
const TICK = /^[x✓✔☑✅]\ufe0f?$/iu
const YES = /^(?:y|yes|true|1|on|active|enabled|in service|in use|default|si|oui|ja|wahr|vrai|verdadero)$/
const NO = /^(?:n|no|false|0|off|inactive|disabled|out of service|retired|decommissioned|non|nein|falsch|faux|falso)$/

/** True for an empty cell, and for what people put in one that has no value. */
export const isPlaceholder = (text) => PLACEHOLDER.test(text)

export const isTick = (text) => TICK.test(text)

/** True, false, or undefined for any other word. */
export function yesOrNo(text) {
  const word = foldName(text)
  if (NO.test(word)) return false
  return YES.test(word) || isTick(word) || undefined
}

/** The height unit that a header or a cell names, if it names just one. */
export function heightUnitIn(text) {
  const plain = foldName(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
  const isFeet = /(?<![a-z])(?:ft|feet|foot|')(?![a-z])/.test(plain)
  const isMetres = /(?<![a-z])(?:m|mtrs?|met(?:er|re)s?)(?![a-z])/.test(plain)
  if (isFeet !== isMetres) return isFeet ? 'ft' : 'm'
}

/** Undoes a spreadsheet's number formats. One like 4.00E+01, rounded to under `leastDecimals`, is left to be refused. */
export function plainNumber(text, leastDecimals = 0) {
  const [, decimals = '', exponent] = EXPONENT_FORM.exec(text) ?? []
  if (exponent && decimals.length - exponent >= leastDecimals) {
    return Number(text.replace(',', '.')).toLocaleString('en', { useGrouping: false, maximumFractionDigits: 20 })
  }
  return text.replace(ACCOUNTING_NEGATIVE, '-$1$2')
}

/** A cell's text, short enough for a message. */
export const quoted = (text) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`
