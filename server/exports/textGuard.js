const FORMULA_START = /^[=+\-@#'＝＋－＠]/
const WORDS_IN_VALUES = /^(?:[aeptz]|[ap]m|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6})$/i

const looksLikeNumberOrDate = (text) =>
  /\d/.test(text) && (text.match(/\p{L}+/gu) ?? []).every((word) => WORDS_IN_VALUES.test(word))

const needsGuard = (text) => FORMULA_START.test(text) || /^(?:true|false)$/i.test(text) || looksLikeNumberOrDate(text)

/** Puts an apostrophe before text that a spreadsheet would run as a formula or turn into a number or date. */
export const guardText = (text) => (needsGuard(text) ? `'${text}` : text)

export const unguardText = (text) => (text.startsWith("'") && needsGuard(text.slice(1)) ? text.slice(1) : text)
