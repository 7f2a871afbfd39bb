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

  return {
    ...server,
    origin,
    /** A phone with storage of its own. Given `as`, which is `{ account, station }`, it starts as that returning user's. */
    openPhone: async ({ as, ...options } = {}) =>
      openPhone(browser, { origin, login: as && (await server.loginFor(as)), ...options }),
    async close() {
      await browser.close()
      await vite.close()
      await server.close()
    }
  }
}
