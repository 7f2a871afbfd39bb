import * as z from 'zod'

import { LIMITS } from '../limits.js'
import { parsePhone } from '../phone.js'
import * as field from './fields.js'

export const OUTCOMES = ['success', 'failed']
export const FAILURE_REASONS = ['no_signal', 'blocked_path', 'interference', 'equipment', 'other']

const heightUpTo = (maxM) => field.orNull(field.between(0, maxM, `Enter a height from 0 to ${maxM} m`))

const phone = field.orNull(field.line(60)).transform(field.readWith((text) => (text ? parsePhone(text) : null)))

export const siteSchema = z.object({
  name: field.name,
  lat: field.latitude,
  lon: field.longitude,
  antennaHeightM: heightUpTo(LIMITS.antennaHeightM),
  operatorName: field.lineOrNull(LIMITS.nameLength),
  operatorPhone: phone,
  recipientEmails: field.emailList.default([]),
  notes: field.paragraphs(LIMITS.notesLength),
  active: z.boolean().default(true)
})

export const unitSchema = z.object({
  name: field.name,
  mastHeightM: heightUpTo(LIMITS.mastHeightM),
  notes: field.paragraphs(LIMITS.notesLength)
})

export const recipientSchema = z.object({
  email: field.email,
  label: field.line(LIMITS.nameLength).default(''),
  isDefault: z.boolean().default(false)
})

/** What the operator says about a shot, apart from where and when it was. */
export const shotReportSchema = z
  .object({
    outcome: z.enum(OUTCOMES, 'Choose an outcome'),
    failureReason: field.orNull(z.enum(FAILURE_REASONS, 'Choose a reason')),
    quality: field.orNull(field.between(1, 5, 'Choose a quality from 1 to 5').int('Choose a quality from 1 to 5')),
    channel: field.lineOrNull(LIMITS.channelLength),
    note: field.paragraphs(LIMITS.notesLength)
  })
  .refine((shot) => shot.outcome !== 'failed' || shot.failureReason, {
    path: ['failureReason'],
    error: 'Choose a reason'
  })
  .overwrite((shot) => (shot.outcome === 'success' && shot.failureReason ? { ...shot, failureReason: null } : shot))

export const shotSchema = shotReportSchema.safeExtend({
  siteId: field.id,
  unitId: field.orNull(field.id),
  lat: field.latitude,
  lon: field.longitude,
  accuracyM: field.accuracyM,
  // Null when logged at the foot of the site, where there is no bearing.
  bearingTrueDeg: field.orNull(field.between(0, 360, 'A bearing runs from 0 to 360')),
  distanceM: z.number().min(0),
  takenAt: field.instant
})

/** The fields that a member may write, by the kind's name in the API. The server stamps the rest. */
export const recordSchemas = { sites: siteSchema, units: unitSchema, recipients: recipientSchema, shots: shotSchema }

/** The kinds that make up a station's data set. */
export const SETUP_KINDS = ['sites', 'units', 'recipients']
