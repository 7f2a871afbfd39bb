import * as z from 'zod'

import { changesJson } from './changes.js'
import { cursorSchema } from './cursor.js'
import { sendJsonText } from '../http/headers.js'

export async function feedRoutes(app, { db }) {
  app.get('/stations/:stationId/changes', {
    schema: {
      summary: 'All that changed after a cursor, in pages; 410 when the station must be downloaded afresh',
      querystring: z.object({ since: cursorSchema.optional() })
    },
    handler: async ({ member, query }, reply) => sendJsonText(reply, await changesJson(db, member, query.since))
  })
}
