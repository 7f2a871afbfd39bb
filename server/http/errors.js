import { API_ERRORS, fieldProblems } from '@mastline/core'

/** An answer from core's catalogue. `beside` is sent next to `error` in the body. */
export class ApiError extends Error {
  constructor(code, { message = API_ERRORS[code].message, fields = {}, beside, cause } = {}) {
    super(message, { cause })
    Object.assign(this, { code, statusCode: API_ERRORS[code].status, fields, beside })
  }
}

export const invalidField = (name, message) => new ApiError('invalid_input', { message, fields: { [name]: message } })

const MOST_PROBLEMS_NAMED = 50

function asApiError(error, request) {
  if (error instanceof ApiError) return error
  if (error.validation) {
    const issues = error.validation
      .slice(0, MOST_PROBLEMS_NAMED)
      .map(({ instancePath, message }) => ({ path: instancePath.split('/').slice(1), message }))
    return new ApiError('invalid_input', { message: issues[0].message, fields: fieldProblems(issues) })
  }
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`
    return new ApiError('too_large', { message: `That is too large to send. The limit is ${limit}.` })
  }
  if (error.statusCode < 500) return new ApiError('invalid_input', { message: error.message })
  return new ApiError('internal', { cause: error })
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, fields, beside, cause } = asApiError(error, request)
  if (statusCode >= 500 && cause) request.log.error({ err: cause }, code)
  reply.code(statusCode).send({ error: { code, message, fields }, ...beside })
}
