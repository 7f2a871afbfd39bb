import { existsSync } from 'node:fs'

import { chromium } from 'playwright-core'

const USUAL_PLACES = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH || USUAL_PLACES.find(existsSync)
  if (!executablePath) throw new Error('Cannot find Chromium or Chrome. Install one, or set CHROMIUM_PATH.')
  // The map needs WebGL, which a machine with no GPU has only in software.
  return chromium.launch({ executablePath, args: ['--enable-unsafe-swiftshader'] })
}
