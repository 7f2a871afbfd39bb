import * as z from 'zod'

import { SETUP_KINDS } from '@mastline/core'

import { writeCsv } from './csv.js'
import { writeKml } from './kml.js'
import { allRecords } from '../records/read.js'

const FORMATS = {
  csv: { write: writeCsv, type: 'text/csv; charset=utf-8' },
  kml: { write: writeKml, type: 'application/vnd.google-earth.kml+xml; charset=utf-8' }
}

const exportQuery = z
  .object({
    kind: z.enum(SETUP_KINDS, 'Export sites, units or recipients'),
    format: z.enum(Object.keys(FORMATS), 'Export as csv or kml').default('csv')
  })
  .refine(({ kind, format }) => format === 'csv' || kind === 'sites', {
    path: ['format'],
    error: 'Only sites can be exported as KML'
  })

function inListOrder(records) {
  const { compare } = new Intl.Collator('en', { numeric: true })
  return records.toSorted((one, other) => compare(one.name ?? one.email, other.name ?? other.email))
}

export async function exportRoutes(app, { db }) {
  app.get('/stations/:stationId/export', {
    schema: { summary: 'A list as CSV, or the sites as KML', querystring: exportQuery },
    async handler({ member, query: { kind, format } }, reply) {
      const records = await allRecords(db, member.stationId, kind)
      return reply
        .type(FORMATS[format].type)
        .header('content-disposition', `attachment; filename="mastline-${kind}.${format}"`)
        .send(FORMATS[format].write(inListOrder(records), kind))
    }
  })
}
