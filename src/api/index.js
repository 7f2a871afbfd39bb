const TIMEOUT_MS = 15_000

/** A refusal or failure that our server reported. `answer` is the whole body. */
export class ServerError extends Error {
  constructor(status, answer) {
    super(answer.error.message)
    Object.assign(this, { status, answer, code: answer.error.code, fields: answer.error.fields })
  }
}

/** No answer came from our server: no signal, a timeout, or somebody else's page. The request may still have arrived. */
export class UnreachableError extends Error {
  code = 'unreachable'
}

const isJson = (response) => response.headers.get('content-type')?.startsWith('application/json')

async function readJson(response) {
  if (response.status === 204) return null
  if (!isJson(response)) throw new UnreachableError()
  return response.json()
}

async function readFile(response) {
  const name = response.headers.get('content-disposition')?.match(/filename="(.+?)"/)?.[1]
  if (!name) throw new UnreachableError()
  const [mimeType] = response.headers.get('content-type').split(';')
  return { name, mimeType, bytes: new Uint8Array(await response.arrayBuffer()) }
}

function withQuery(path, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value)
  if (given.length === 0) return path
  return `${path}?${given.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}`
}

/**
 * The HTTP client. `getToken` resolves with the bearer token, if any.
 * `onSettled(error, token)` hears how each request ended, with a null error for a success.
 */
export function createApi({ baseUrl, clock, getToken, onSettled }) {
  async function request(method, path, { body, contentType, read = readJson } = {}) {
    const token = await getToken?.()
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(contentType && { 'content-type': contentType })
    }
    const timeout = new AbortController()
    const cancelTimeout = clock.after(TIMEOUT_MS, () => timeout.abort())

    try {
      const response = await fetch(baseUrl + path, { method, headers, body, signal: timeout.signal })
      if (!response.ok) {
        const answer = await readJson(response)
        throw answer.error?.fields ? new ServerError(response.status, answer) : new UnreachableError()
      }
      const answer = await read(response)
      onSettled?.(null, token)
      return answer
    } catch (cause) {
      const error = cause instanceof ServerError ? cause : new UnreachableError(cause.message)
      onSettled?.(error, token)
      throw error
    } finally {
      cancelTimeout()
    }
  }

  const sendJson =
    (method) =>
    (path, payload = {}) =>
      request(method, path, { body: JSON.stringify(payload), contentType: 'application/json' })

  return {
    get: (path, query) => request('GET', withQuery(path, query)),
    post: sendJson('POST'),
    put: sendJson('PUT'),
    patch: sendJson('PATCH'),
    delete: (path) => request('DELETE', path),
    upload: (path, query, body) =>
      request('POST', withQuery(path, query), { body, contentType: 'application/octet-stream' }),
    download: (path, query) => request('GET', withQuery(path, query), { read: readFile })
  }
}
