import { preview } from 'vite'

import { freePort } from './freePort.js'
import { openPhone } from './phone.js'
import { builtPreview } from './previewBuild.js'
import { startTestServer } from './server.js'
import { launchChromium } from '../../dev/chromium.js'
import { previewRoutes } from '../../dev/previewRoutes.js'
import { fixedGeocoder } from '../../dev/standIns/geocoder.js'
import { previewConfig } from '../../dev/viteConfig.js'

/** The real server, a production build of the preview, and Chromium. */
export async function startPreview() {
  const outDir = await builtPreview()
  const port = await freePort()
  const origin = `http://localhost:${port}`
  const browser = await launchChromium()
  const server = await startTestServer({ environment: { PUBLIC_URL: origin }, parts: { geocoder: fixedGeocoder } })
  const plugins = [previewRoutes({ apiUrl: server.url, inbox: server.mail })]
  const vite = await preview(previewConfig({ apiUrl: server.url, port, outDir, plugins }))

  async function loginFor({ account, station }) {
    const { email } = account.user
    await server.nobody.post('/auth/code/request', { email })
    return { email, code: server.mail.signInCodeFor(email), ...(station && { stationId: station.id }) }
  }

  return {
    ...server,
    origin,
    /** A phone with storage of its own. Given `as`, which is `{ account, station }`, it starts as that returning user's. */
    openPhone: async ({ as, ...options } = {}) =>
      openPhone(browser, { origin, login: as && (await loginFor(as)), ...options }),
    async close() {
      await browser.close()
      await vite.close()
      await server.close()
    }
  }
}
