import * as z from 'zod'

import { fields, HEIGHT_UNITS, LIMITS, SETUP_KINDS } from '@mastline/core'

import { IMPORT_FIELDS } from './fields.js'
import { createPreviewPool } from './previewPool.js'
import { sendJsonText } from '../http/headers.js'
import { allRecords } from '../records/read.js'

const jsonText = z.string().transform((text, context) => {
  try {
    return JSON.parse(text || '{}')
  } catch {
    context.issues.push({ code: 'custom', message: 'The options are not valid JSON', input: text })
    return z.NEVER
  }
})

const optionsSchema = z.object({
  sheet: z.string().nullish(),
  columns: z.record(z.string().regex(/^\d+$/), z.string().nullable()).default({}),
  heightUnit: z.enum(HEIGHT_UNITS, 'Heights are in m or ft').nullish(),
  phoneCountry: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Give the country as two letters, like US')
    .nullish(),
  near: z.object({ lat: fields.latitude, lon: fields.longitude }).nullish(),
  fixLines: z.array(z.int()).optional(),
  fixAll: z.boolean().optional()
})

const previewQuery = z
  .object({
    kind: z.enum(SETUP_KINDS, 'Import sites, units or recipients'),
    name: z.string().optional().describe('The name of the file. Its format is told from its content.'),
    options: jsonText.pipe(optionsSchema).prefault('')
  })
  .refine(
    ({ kind, options }) => Object.values(options.columns).every((to) => !to || IMPORT_FIELDS[kind].includes(to)),
    {
      path: ['options', 'columns'],
      error: 'A column is mapped to a field that this kind does not have'
    }
  )

export async function importRoutes(app, { db }) {
  const pool = createPreviewPool()
  app.addHook('onClose', pool.close)

  app.removeAllContentTypeParsers()
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, async (_request, bytes) => bytes)

  app.post('/stations/:stationId/imports/preview', {
    bodyLimit: LIMITS.import.sentBytes,
    schema: {
      summary: 'What importing a file would add, change and refuse; stores nothing',
      consumes: ['application/octet-stream'],
      querystring: previewQuery
    },
    async handler({ member, query: { kind, options }, body: bytes = Buffer.alloc(0) }, reply) {
      const stored = await allRecords(db, member.stationId, kind)
      return sendJsonText(reply, await pool.previewJson({ bytes, kind, options, stored }))
    }
  })
}
