import { createServer } from 'vite'

import { adminQuery, databaseUrlFor } from './localPostgres.js'
import { startMailCatcher } from './mailCatcher.js'
import { previewRoutes } from './previewRoutes.js'
import { fixedGeocoder } from './standIns/geocoder.js'
import { previewConfig } from './viteConfig.js'
import { readSettings } from '../server/settings.js'
import { startServer } from '../server/startServer.js'

const DATABASE = 'mastline_dev'
const API_PORT = Number(process.env.PORT || 4600)

async function devDatabaseUrl() {
  // Asked even with DATABASE_URL set, so that a database out of reach is reported in one plain line.
  const { rowCount } = await adminQuery('SELECT FROM pg_database WHERE datname = $1', [DATABASE])
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL
  if (rowCount === 0) await adminQuery(`CREATE DATABASE ${DATABASE}`)
  return databaseUrlFor(DATABASE)
}

async function start() {
  const databaseUrl = await devDatabaseUrl()
  const inbox = await startMailCatcher()
  const apiUrl = `http://127.0.0.1:${API_PORT}`

  const vite = await createServer(
    previewConfig({ apiUrl, port: API_PORT + 1, plugins: [previewRoutes({ apiUrl, inbox })] })
  )
  const [previewUrl] = (await vite.listen()).resolvedUrls.local

  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Mastline <mastline@example.com>',
    PUBLIC_URL: previewUrl,
    PORT: String(API_PORT),
    LOG_LEVEL: 'warn'
  })
  await startServer(settings, { geocoder: fixedGeocoder })

  console.log(`Mastline is running. Ctrl-C stops it.
  Preview      ${previewUrl}
  Server       ${apiUrl}
  Mail catcher ${inbox.url} (its mail shows beside the preview)`)
}

// All of it lives in this one process, so leaving is stopping.
process.once('SIGINT', () => process.exit())

await start().catch((error) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${API_PORT} is in use. Set PORT to another.` : error.message)
  process.exit(1)
})
