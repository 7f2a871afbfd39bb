import * as z from 'zod'

import { DISTANCE_UNITS } from '../aiming/format.js'
import { LIMITS } from '../limits.js'
import { ROLES } from '../permissions.js'
import * as field from './fields.js'
import { recipientSchema, recordSchemas, SETUP_KINDS } from './records.js'

export const codeRequestSchema = z.object({ email: field.email })

export const codeVerifySchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`), `Enter the ${LIMITS.signInCodeLength}-digit code`)
})

export const profileSchema = z.object({ displayName: field.name })

const STATION_NAME_LENGTH = `Use ${LIMITS.stationName.min} to ${LIMITS.stationName.max} characters`

const stationName = field
  .line(LIMITS.stationName.max, STATION_NAME_LENGTH)
  .min(LIMITS.stationName.min, STATION_NAME_LENGTH)

export const newStationSchema = z.object({
  id: field.id,
  name: stationName,
  passcode: field.newPasscode,
  recipients: z
    .array(recipientSchema.pick({ email: true, label: true }))
    .max(LIMITS.addresses, { error: `Use at most ${LIMITS.addresses} recipients`, abort: true })
    .overwrite((all) => all.filter(({ email }, index) => all.findIndex((other) => other.email === email) === index))
    .default([])
})

export const stationChangeSchema = z
  .object({
    name: stationName,
    magneticDeclinationDeg: field.between(-180, 180, 'Declination must be between 180° W and 180° E').nullable()
  })
  .partial()

export const passcodeChangeSchema = z.object({ passcode: field.newPasscode })

export const joinSchema = z.object({
  code: z
    .string('Enter the station code')
    .overwrite((code) => code.replace(/[\s\u2010-\u2015\u2212-]/g, '').toUpperCase())
    .length(LIMITS.joinCodeLength, `A station code has ${LIMITS.joinCodeLength} characters`),
  passcode: field.typedPasscode.min(1, 'Enter the passcode').max(200, 'That is too long to be a passcode')
})

export const membershipChangeSchema = z.object({ role: z.enum(ROLES) })

/** The body of a PUT: the record, and for an edit the `updatedAt` that it was read at. */
export const saveSchemas = Object.fromEntries(
  Object.entries(recordSchemas).map(([kind, schema]) => [
    kind,
    schema.safeExtend({ updatedAt: field.instant.nullish() })
  ])
)

export const importSchema = z.discriminatedUnion(
  'kind',
  SETUP_KINDS.map((kind) =>
    z.object({
      kind: z.literal(kind),
      rows: z
        .array(saveSchemas[kind].extend({ id: field.id }))
        .min(1, 'Choose at least one row')
        .max(LIMITS.import.rows, `Use at most ${LIMITS.import.rows} rows`)
        .refine((rows) => new Set(rows.map((row) => row.id)).size === rows.length, 'Two rows change the same record')
    })
  )
)

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone })
    return true
  } catch {
    return false
  }
}

/** What the sender types into a message. */
export const messageDraftSchema = z.object({
  note: field.paragraphs(LIMITS.messageNoteLength),
  toEmails: field.emailList.min(1, 'Add at least one recipient')
})

export const messageSchema = messageDraftSchema.extend({
  id: field.id,
  stationId: field.id,
  siteId: field.id,
  unitId: field.orNull(field.id),
  lat: field.latitude,
  lon: field.longitude,
  accuracyM: field.accuracyM,
  fixedAt: field.instant,
  // The fix's age when Send was pressed, measured on the phone so that a wrong clock cannot make it stale.
  fixAgeMs: z.number().min(0).optional(),
  waitedMs: z.number().min(0).default(0),
  distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
  timeZone: z.string().max(64).refine(isTimeZone, 'Not a known time zone').default('UTC')
})
