/** A plain HTTP client for the API. `send` answers `{ status, headers, body }`; the verbs answer the body or throw. */
export function apiCaller(url, token) {
  async function send(method, path, payload) {
    const isBytes = ArrayBuffer.isView(payload)
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload !== undefined && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' })
      },
      body: isBytes ? payload : JSON.stringify(payload)
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: response.headers, body }
  }

  const verb = (method) => async (path, payload) => {
    const { status, body } = await send(method, path, payload)
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`)
    return body
  }

  return { send, get: verb('GET'), post: verb('POST'), put: verb('PUT'), patch: verb('PATCH'), delete: verb('DELETE') }
}

/** Signs in as a person does, by reading the code from the mail that `inbox` caught. */
export async function signInByMail(url, inbox, email) {
  await apiCaller(url).post('/auth/code/request', { email })
  const { token, user } = await apiCaller(url).post('/auth/code/verify', { email, code: inbox.signInCodeFor(email) })
  return { ...apiCaller(url, token), token, user }
}
