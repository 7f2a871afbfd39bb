// No route serves a page, so one fixed set fits every answer.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff'
}

export function setSafeHeaders(_request, reply, done) {
  reply.headers(HEADERS)
  done()
}

/** For JSON that PostgreSQL has already built. */
export const sendJsonText = (reply, json) => reply.type('application/json; charset=utf-8').send(json)
