import { apiCaller } from './apiCaller.js'
import { ensureSampleStation, SAMPLE_LOGINS, SAMPLE_STATION } from './sampleStation.js'

/** A Vite plugin that serves the caught mail and the sample logins, beside the preview and never from the real server. */
export function previewRoutes({ apiUrl, inbox }) {
  let hasSample = false

  async function sampleLogin(email) {
    if (!hasSample) await ensureSampleStation(apiUrl, inbox)
    hasSample = true
    await apiCaller(apiUrl).post('/auth/code/request', { email })
    return { email, code: inbox.signInCodeFor(email), stationId: SAMPLE_STATION.id }
  }

  const routes = {
    'GET /dev/mail': async () => inbox.mails.map(({ to, subject, text }, id) => ({ id, to, subject, text })).reverse(),
    'POST /dev/login/admin': () => sampleLogin(SAMPLE_LOGINS.admin),
    'POST /dev/login/crew': () => sampleLogin(SAMPLE_LOGINS.crew)
  }

  function serve({ middlewares }) {
    middlewares.use((request, response, next) => {
      const route = routes[`${request.method} ${request.url}`]
      if (!route) return next()
      route().then((answer) => response.setHeader('content-type', 'application/json').end(JSON.stringify(answer)), next)
    })
  }

  return { name: 'preview-routes', configureServer: serve, configurePreviewServer: serve }
}
