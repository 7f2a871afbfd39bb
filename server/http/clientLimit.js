import rateLimit from '@fastify/rate-limit'

import { ApiError } from './errors.js'
import { MINUTE_MS, raiseCounter } from '../database/counters.js'

/** Route config for what strangers can call. Loose enough for a newsroom of 100 behind one address. */
export const LIMITED_PER_CLIENT = { rateLimit: { max: 600, timeWindow: 15 * MINUTE_MS } }

const storeOn = (db) =>
  class CounterStore {
    incr(client, done, windowMs) {
      raiseCounter(db, `client:${this.route}:${client}`, windowMs).then(
        ({ count, expiresAt }) => done(null, { current: count, ttl: expiresAt - Date.now() }),
        done
      )
    }

    child({ routeInfo }) {
      return Object.assign(new CounterStore(), { route: routeInfo.url })
    }
  }

export const limitClients = (app, db) =>
  app.register(rateLimit, {
    global: false,
    store: storeOn(db),
    errorResponseBuilder: () => new ApiError('too_many_requests')
  })
