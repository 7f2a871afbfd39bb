import pino from 'pino'

// Database and SMTP errors carry row values and addresses in their other properties.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack })

export const createLog = (level, destination) => pino({ level, serializers: { err: describeError } }, destination)

/** One line a request, naming the route and never the query, headers or body. Phones poll, so reads are debug. */
export function logRequests(app) {
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const level = request.method === 'GET' && statusCode < 400 ? 'debug' : 'info'
    if (app.log.isLevelEnabled(level)) {
      const { method, routeOptions, user, member } = request
      const who = { userId: user?.id, stationId: member?.stationId }
      request.log[level](
        { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime), ...who },
        'request'
      )
    }
    done()
  })
}
