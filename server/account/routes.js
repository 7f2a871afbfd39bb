import { profileSchema } from '@mastline/core'

import { deleteUser, findUser, renameUser } from './users.js'
import { closeSession } from '../auth/sessions.js'

export async function accountRoutes(app, { db }) {
  app.get('/me', { schema: { summary: 'The signed-in user' }, handler: ({ user }) => findUser(db, user.id) })

  app.patch('/me', {
    schema: { summary: 'Change the display name', body: profileSchema },
    handler: ({ user, body }) => renameUser(db, user.id, body.displayName)
  })

  app.delete('/me', {
    schema: { summary: 'Delete the account; its shots stay with their stations, unnamed' },
    async handler({ user }, reply) {
      await deleteUser(db, user.id)
      return reply.code(204).send()
    }
  })

  app.delete('/auth/session', {
    schema: { summary: 'Sign out' },
    async handler(request, reply) {
      await closeSession(db, request)
      return reply.code(204).send()
    }
  })
}
