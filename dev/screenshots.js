import { fileURLToPath } from 'node:url'

import { ensureSampleStation, SAMPLE_LOGINS, SAMPLE_STATION } from './sampleStation.js'
import { startPreview } from '../test/support/preview.js'

const VIEWPORT = { width: 360, height: 720 }
const SETTLE_MS = 1000

const PASTED_SITES = `Site;Lat;Long;Antenna height (ft)
North Ridge;40.041694;-75.236139;1050
Valley Tank;40.1013;-75.4560;140
River Stack;39.8290;75.3890;400`

const server = await startPreview()

const openPhone = (options) =>
  server.openPhone({
    as: { account: { user: { email: SAMPLE_LOGINS.admin } }, station: SAMPLE_STATION },
    viewport: VIEWPORT,
    deviceScaleFactor: 1.5,
    ...options
  })

async function pictureOf({ page }) {
  await page.waitForTimeout(SETTLE_MS)
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`
}

async function saveSideBySide({ context }, name, pictures) {
  const page = await context.newPage()
  await page.setContent(`<style>
      div { display: inline-flex; gap: 16px }
      img { width: ${VIEWPORT.width}px; border: 2px solid #8888; border-radius: 16px }
    </style><div>${pictures.join('')}</div>`)
  const path = fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url))
  await page.locator('div').screenshot({ path, omitBackground: true })
}

try {
  await ensureSampleStation(server.url, server.mail)
  const night = await pictureOf(await openPhone({ colorScheme: 'dark', conditions: { magneticHeadingDeg: 90 } }))
  const poorFix = await pictureOf(await openPhone({ conditions: { lat: 40.03, lon: -75.26, accuracyM: 90 } }))

  const phone = await openPhone({ conditions: { magneticHeadingDeg: 67 } })
  await phone.tap('Unit: None')
  await phone.tap('Live 1', 'radio')
  const aim = await pictureOf(phone)
  await phone.tap('Notify team')
  const notify = await pictureOf(phone)
  await phone.back()
  await phone.openTab('Map')
  await phone.tapOnMap('successful-shots')
  const map = await pictureOf(phone)

  await phone.openTab('Station')
  const station = await pictureOf(phone)
  await phone.tap('Sites')
  await phone.tap('North Ridge')
  const form = await pictureOf(phone)
  await phone.tap('Place on map')
  await phone.drawnOnMap('site-pins')
  const pin = await pictureOf(phone)

  await phone.relaunch()
  await phone.openTab('Station')
  await phone.tap('Import')
  await phone.tap('Import sites')
  await phone.fill({ 'Or paste cells': PASTED_SITES })
  await phone.tap('Preview cells')
  await phone.drawnOnMap('site-pins')
  const preview = await pictureOf(phone)

  await saveSideBySide(phone, 'overview', [aim, notify, map, preview])
  await saveSideBySide(phone, 'aim', [aim, night, poorFix])
  await saveSideBySide(phone, 'station', [station, form, pin])
} finally {
  await server.close()
}
