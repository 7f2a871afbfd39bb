import { buildServer } from './buildServer.js'
import { connectDatabase } from './database/connect.js'
import { migrate } from './database/migrate.js'
import { createNominatimGeocoder } from './geocode/nominatim.js'
import { createLog } from './log.js'
import { createMailer } from './mailer.js'

/** Migrates, then listens. Any of the builder's parts that is not handed in is made from the settings. */
export async function startServer(settings, { log = createLog(settings.logLevel), ...handedIn } = {}) {
  const migrations = await migrate(settings.databaseUrl)
  if (migrations.length > 0) log.info({ migrations }, 'migrated the database')

  const db = connectDatabase(settings, log)
  const geocoder = settings.geocoderUrl && createNominatimGeocoder(settings)
  const app = await buildServer({ settings, log, db, mailer: createMailer(settings), geocoder, ...handedIn })
  app.addHook('onClose', db.close)

  const url = await app.listen({ host: settings.host, port: settings.port })
  return { url, db, close: () => app.close() }
}
