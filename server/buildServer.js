import compress from '@fastify/compress'
import swagger from '@fastify/swagger'
import Fastify, { LogController } from 'fastify'
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod'

import { LIMITS } from '@mastline/core'

import { accountRoutes } from './account/routes.js'
import { signInRoutes } from './auth/routes.js'
import { requireUser } from './auth/sessions.js'
import { sweepWhileRunning } from './database/sweep.js'
import { exportRoutes } from './exports/routes.js'
import { feedRoutes } from './feed/routes.js'
import { geocodeRoutes } from './geocode/routes.js'
import { limitClients } from './http/clientLimit.js'
import { COMPRESSION } from './http/compression.js'
import { ApiError, sendError } from './http/errors.js'
import { setSafeHeaders } from './http/headers.js'
import { serviceRoutes } from './http/serviceRoutes.js'
import { importRoutes } from './imports/routes.js'
import { logRequests } from './log.js'
import { messageRoutes } from './messages/routes.js'
import { associationRoutes } from './passkeys/associations.js'
import { ownPasskeyRoutes, passkeySignInRoutes } from './passkeys/routes.js'
import { recordRoutes } from './records/routes.js'
import { requireMember } from './stations/membership.js'
import { oneStationRoutes, stationListRoutes } from './stations/routes.js'

const OPEN_ROUTES = [serviceRoutes, signInRoutes, passkeySignInRoutes, associationRoutes]
const USER_ROUTES = [accountRoutes, ownPasskeyRoutes, stationListRoutes, messageRoutes, geocodeRoutes]
const MEMBER_ROUTES = [oneStationRoutes, recordRoutes, feedRoutes, importRoutes, exportRoutes]

const OPENAPI = {
  info: { title: 'Mastline', version: '1' },
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  security: [{ session: [] }]
}

/** `parts` are `{ settings, log, db, mailer, geocoder }`; the geocoder may be absent. */
export async function buildServer(parts) {
  const { settings, log, db } = parts
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: sendError
  })

  app.decorateRequest('user', null)
  app.decorateRequest('member', null)
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply))
  app.addHook('onRequest', setSafeHeaders)
  logRequests(app)
  sweepWhileRunning(app, db)

  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform })
  await app.register(compress, COMPRESSION)
  await limitClients(app, db)

  const mount = (plugins, guard) =>
    app.register(async (scope) => {
      if (guard) scope.addHook('onRequest', guard)
      for (const plugin of plugins) scope.register(plugin, parts)
    })
  mount(OPEN_ROUTES)
  mount(USER_ROUTES, requireUser(db))
  mount(MEMBER_ROUTES, requireMember(db))

  return app
}
