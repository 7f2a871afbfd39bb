import { messageSchema } from '@mastline/core'

import { sendMessage } from './send.js'

export async function messageRoutes(app, parts) {
  app.post('/messages', {
    schema: { summary: 'Mail the aiming figures, once for each id', body: messageSchema },
    handler: ({ user, body }) => sendMessage(parts, user.id, body)
  })
}
