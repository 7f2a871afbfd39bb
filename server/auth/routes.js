import { codeRequestSchema, codeVerifySchema } from '@mastline/core'

import { openSession } from './sessions.js'
import { mailSignInCode, spendSignInCode } from './signInCodes.js'
import { findOrCreateUser } from '../account/users.js'
import { LIMITED_PER_CLIENT } from '../http/clientLimit.js'

export async function signInRoutes(app, { db, mailer }) {
  app.post('/auth/code/request', {
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, security: [] },
    async handler({ body }, reply) {
      await mailSignInCode({ db, mailer }, body.email)
      return reply.code(204).send()
    }
  })

  app.post('/auth/code/verify', {
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'Trade a code for { token, user }', body: codeVerifySchema, security: [] },
    async handler({ body }) {
      await spendSignInCode(db, body.email, body.code)
      return openSession(db, await findOrCreateUser(db, body.email))
    }
  })
}
