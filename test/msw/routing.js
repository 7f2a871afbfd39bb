import { http, HttpResponse } from 'msw'

import { API_ERRORS, canManageStation, fieldProblems } from '@mastline/core'

/** Thrown by a handler. msw answers with a response that is thrown. */
export function refusal(code, { message = API_ERRORS[code].message, fields = {}, ...beside } = {}) {
  return HttpResponse.json({ error: { code, message, fields }, ...beside }, { status: API_ERRORS[code].status })
}

function valid(schema, input) {
  const { data, error } = schema.safeParse(input)
  if (error) throw refusal('invalid_input', { message: error.issues[0].message, fields: fieldProblems(error.issues) })
  return data
}

export function membershipIn(state, stationId, user) {
  const station = state.stations.get(stationId)
  const member = station?.members.find(({ userId }) => userId === user.id)
  if (!member) throw refusal('not_a_member')
  return { station, member }
}

/** Gives `route('PUT /path', { schema, isOpen, isForAdmin }, answer)`. An answer of undefined is a 204. */
export const routesOn =
  (url, state) =>
  (signature, { schema, isOpen, isForAdmin }, answer) => {
    const [method, path] = signature.split(' ')

    return http[method.toLowerCase()](url + path, async ({ request, params }) => {
      const token = request.headers.get('authorization')?.slice('Bearer '.length)
      const user = state.sessions.get(token)
      if (!user && !isOpen) throw refusal('signed_out')
      const { station, member } = params.stationId ? membershipIn(state, params.stationId, user) : {}
      if (isForAdmin && !canManageStation(member.role)) throw refusal('forbidden')

      const body = schema && valid(schema, await request.json())
      const query = Object.fromEntries(new URL(request.url).searchParams)
      const result = answer({ ...params, token, user, station, member, body, query })
      return result ? HttpResponse.json(result) : new HttpResponse(null, { status: 204 })
    })
  }
