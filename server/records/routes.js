import * as z from 'zod'

import { fields, importSchema, LIMITS, saveSchemas } from '@mastline/core'

import { deleteRecord } from './delete.js'
import { recordPageJson } from './read.js'
import { createRecordSaver, saveRecords } from './save.js'
import { sendJsonText } from '../http/headers.js'

const recordParams = z.object({ stationId: z.string(), recordId: fields.id })

const pageQuery = (kind) =>
  z.object({
    limit: z.coerce.number().int().min(1).max(2000).default(100),
    after: z
      .string()
      .transform((marker) => (marker ? marker.split('_') : undefined))
      .pipe(z.tuple(kind === 'shots' ? [fields.instant, fields.id] : [fields.id]).optional())
      .optional()
  })

export async function recordRoutes(app, { db }) {
  const saveRecord = createRecordSaver(db)

  for (const [kind, saveSchema] of Object.entries(saveSchemas)) {
    app.get(`/stations/:stationId/${kind}`, {
      schema: { summary: `A page of ${kind}, as { items, next }`, querystring: pageQuery(kind) },
      handler: async ({ member, query }, reply) =>
        sendJsonText(reply, await recordPageJson(db, member.stationId, kind, query))
    })

    app.put(`/stations/:stationId/${kind}/:recordId`, {
      schema: {
        summary: 'Add or edit; 409 with the newer record on a conflict',
        params: recordParams,
        body: saveSchema
      },
      handler: ({ member, params, body }) => saveRecord(member, kind, { ...body, id: params.recordId })
    })

    app.delete(`/stations/:stationId/${kind}/:recordId`, {
      schema: { summary: 'Delete', params: recordParams },
      async handler({ member, params }, reply) {
        await deleteRecord(db, member, kind, params.recordId)
        return reply.code(204).send()
      }
    })
  }

  app.post('/stations/:stationId/imports', {
    bodyLimit: LIMITS.import.sentBytes,
    schema: { summary: 'Save many records, all or none', body: importSchema },
    handler: async ({ member, body }) => ({ items: await saveRecords(db, member, body.kind, body.rows) })
  })
}
