import * as z from 'zod'

import { attempt } from '../InputError.js'
import { LIMITS } from '../limits.js'

// PostgreSQL cannot store NUL or half a surrogate pair, and XML cannot carry the other control codes.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff\ufffe\uffff]/gu
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g

const asParagraphs = (text) => text.replace(UNPRINTABLE, '').replace(LINE_BREAK, '\n').normalize('NFC').trim()
const asOneLine = (text) => asParagraphs(text).replace(/\s+/g, ' ')
const atMost = (length) => [length, `Use at most ${length} characters`]

export const line = (maxLength, whenMissing = 'Enter text') =>
  z
    .string(whenMissing)
    .overwrite(asOneLine)
    .max(...atMost(maxLength))

export const paragraphs = (maxLength) =>
  z
    .string('Enter text')
    .overwrite(asParagraphs)
    .max(...atMost(maxLength))
    .default('')

export const orNull = (schema) => schema.nullable().default(null)

export const lineOrNull = (maxLength) => orNull(line(maxLength)).overwrite((text) => text || null)

/** Turns a reader that throws InputError into a zod transform. */
export const readWith = (read) => (input, context) => {
  const { value, error } = attempt(read, input)
  if (error) context.issues.push({ code: 'custom', message: error.message, input })
  return value
}

/** A form field: `read` turns what was typed into a value, which `schema` then checks. */
export const typedAs = (read, schema = z.any()) => z.transform(readWith(read)).pipe(schema)

export const between = (min, max, message) => z.number(message).min(min, message).max(max, message)

export const id = z.guid('Not a valid id').toLowerCase()

/** Always in UTC with milliseconds, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Not a valid time' })
  .refine((text) => text >= '1970' && text < '9999', 'Not a valid time')
  .transform((text) => new Date(text).toISOString())

export const name = line(LIMITS.nameLength, 'Enter a name').min(1, 'Enter a name')

export const latitude = between(-90, 90, 'Latitude must be between −90 and 90')

export const longitude = between(-180, 180, 'Longitude must be between −180 and 180')

export const accuracyM = orNull(z.number().min(0))

const BAD_EMAIL = 'Enter an email address like name@example.com'

export const email = z.string(BAD_EMAIL).trim().toLowerCase().max(254, BAD_EMAIL).check(z.email(BAD_EMAIL))

export const emailList = z
  .array(email)
  .overwrite((emails) => [...new Set(emails)])
  .max(LIMITS.addresses, `Use at most ${LIMITS.addresses} recipients`)

const PASSCODE_LENGTH = `Use ${LIMITS.passcode.min} to ${LIMITS.passcode.max} characters`

// Phone keyboards add a trailing space, and compose accents in two ways.
export const typedPasscode = z.string('Enter the passcode').normalize('NFC').trim()

export const newPasscode = typedPasscode
  .min(LIMITS.passcode.min, PASSCODE_LENGTH)
  .max(LIMITS.passcode.max, PASSCODE_LENGTH)

/** The first message for each field of a failed parse, keyed by its dotted path. */
export function fieldProblems(issues) {
  const problems = {}
  for (const { path, message } of issues) problems[path.join('.')] ??= message
  return problems
}
