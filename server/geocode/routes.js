import { setTimeout as sleep } from 'node:timers/promises'

import * as z from 'zod'

import { fields } from '@mastline/core'

import { firstLimitPassed, HOUR_MS } from '../database/counters.js'
import { ApiError } from '../http/errors.js'

const ONCE_A_SECOND = { key: 'geocoder', max: 1, windowMs: 1000 }
const PATIENCE_MS = 5000
const POLL_MS = 250

async function waitForTurn(db) {
  for (let waitedMs = 0; await firstLimitPassed(db, [ONCE_A_SECOND]); waitedMs += POLL_MS) {
    if (waitedMs >= PATIENCE_MS) throw new ApiError('geocoder_failed', { message: 'Address lookup is busy.' })
    await sleep(POLL_MS)
  }
}

export async function geocodeRoutes(app, { db, geocoder }) {
  app.get('/geocode', {
    schema: {
      summary: 'Look up an address',
      querystring: z.object({ q: fields.line(200, 'Enter an address').min(1, 'Enter an address') })
    },
    async handler({ user, query }) {
      if (!geocoder) throw new ApiError('geocoder_not_set_up')
      if (await firstLimitPassed(db, [{ key: `geocoder:${user.id}`, max: 200, windowMs: HOUR_MS }])) {
        throw new ApiError('too_many_requests')
      }
      await waitForTurn(db)
      return geocoder.search(query.q).catch((cause) => {
        throw new ApiError('geocoder_failed', { cause })
      })
    }
  })
}
