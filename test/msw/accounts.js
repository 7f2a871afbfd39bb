import { randomInt, randomUUID } from 'node:crypto'

import { codeRequestSchema, codeVerifySchema, profileSchema } from '@mastline/core'

import { refusal } from './routing.js'

export const accountHandlers = (route, { users, sessions, codes }) => [
  route('POST /auth/code/request', { isOpen: true, schema: codeRequestSchema }, ({ body }) => {
    codes.set(body.email, String(randomInt(100_000, 1_000_000)))
  }),

  route('POST /auth/code/verify', { isOpen: true, schema: codeVerifySchema }, ({ body: { email, code } }) => {
    if (codes.get(email) !== code) throw refusal('wrong_code')
    codes.delete(email)
    if (!users.has(email)) users.set(email, { id: randomUUID(), email, displayName: email.split('@')[0] })
    const token = randomUUID()
    sessions.set(token, users.get(email))
    return { token, user: users.get(email) }
  }),

  route('DELETE /auth/session', {}, ({ token }) => void sessions.delete(token)),
  route('POST /auth/passkey/request', { isOpen: true }, () => ({ challenge: randomUUID() })),
  route('GET /auth/passkey/credentials', {}, () => ({ items: [] })),
  route('GET /me', {}, ({ user }) => user),
  route('PATCH /me', { schema: profileSchema }, ({ user, body }) => Object.assign(user, body)),

  route('DELETE /me', {}, ({ user }) => {
    users.delete(user.email)
    for (const [token, holder] of sessions) if (holder === user) sessions.delete(token)
  })
]
