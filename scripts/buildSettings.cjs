const { existsSync, readFileSync } = require('node:fs')
const { join } = require('node:path')
const { parseEnv } = require('node:util')

const ENV_FILE = join(__dirname, '..', '.env')
const DEBUG_API_URL = 'http://localhost:4600'

/** The phone app's settings: from the environment, else from .env, else what suits a debug build. */
function readBuildSettings(env = process.env, envFile = ENV_FILE) {
  const saved = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {}
  const valueOf = (name) => (env[name] || saved[name] || '').trim()
  return {
    MASTLINE_API_URL: valueOf('MASTLINE_API_URL').replace(/\/+$/, '') || DEBUG_API_URL,
    MASTLINE_MAPBOX_TOKEN: valueOf('MASTLINE_MAPBOX_TOKEN')
  }
}

const passkeyDomainOf = ({ MASTLINE_API_URL }) => new URL(MASTLINE_API_URL).hostname

/** Throws unless the settings are fit to ship. Xcode also names the domain that it is signing the app for. */
function checkForRelease(settings, signedDomain) {
  const { MASTLINE_API_URL: apiUrl, MASTLINE_MAPBOX_TOKEN: mapboxToken } = settings
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error("A release build needs MASTLINE_API_URL: set it to your server's https address, in .env.")
  }
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    throw new Error('MASTLINE_MAPBOX_TOKEN must be a public token (pk.…), since anyone can read it from the app.')
  }
  if (signedDomain && signedDomain !== passkeyDomainOf(settings)) {
    throw new Error(`Passkeys are still set up for ${signedDomain}: run "bundle exec pod install" in ios/ again.`)
  }
}

module.exports = { checkForRelease, DEBUG_API_URL, passkeyDomainOf, readBuildSettings }
