import * as z from 'zod'

import { fields } from '@mastline/core'

import { passkeyCeremonies } from './ceremonies.js'
import { findUser } from '../account/users.js'
import { openSession } from '../auth/sessions.js'
import { LIMITED_PER_CLIENT } from '../http/clientLimit.js'

// The WebAuthn library checks the rest of the credential.
const credentialSchema = z.looseObject({ id: z.base64url().max(1400), response: z.looseObject({}) })

export async function passkeySignInRoutes(app, { db, settings }) {
  const passkeys = passkeyCeremonies({ db, settings })

  app.post('/auth/passkey/request', {
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'WebAuthn options for signing in', security: [] },
    handler: () => passkeys.startSignIn()
  })

  app.post('/auth/passkey/verify', {
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'Trade a WebAuthn assertion for { token, user }', body: credentialSchema, security: [] },
    handler: async ({ body }) => openSession(db, await findUser(db, await passkeys.finishSignIn(body)))
  })
}

export async function ownPasskeyRoutes(app, { db, settings }) {
  const passkeys = passkeyCeremonies({ db, settings })

  app.post('/auth/passkey/registration', {
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'WebAuthn options for adding a passkey' },
    handler: async ({ user }) => passkeys.startRegistration(await findUser(db, user.id))
  })

  app.post('/auth/passkey/credentials', {
    schema: { summary: 'Add a passkey', body: credentialSchema },
    handler: ({ user, body }) => passkeys.finishRegistration(user.id, body)
  })

  app.get('/auth/passkey/credentials', {
    schema: { summary: "The caller's passkeys" },
    handler: async ({ user }) => ({ items: await passkeys.list(user.id) })
  })

  app.delete('/auth/passkey/credentials/:passkeyId', {
    schema: { summary: 'Remove a passkey', params: z.object({ passkeyId: fields.id }) },
    async handler({ user, params }, reply) {
      await passkeys.remove(user.id, params.passkeyId)
      return reply.code(204).send()
    }
  })
}
