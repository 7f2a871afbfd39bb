import { createThrowawayDatabase } from './database.js'
import { scenarioOn } from './scenario.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'
import { readSettings } from '../../server/settings.js'
import { startServer } from '../../server/startServer.js'

export const serverEnvironment = (databaseUrl, smtpUrl) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Mastline <mastline@example.com>',
  PUBLIC_URL: 'https://mastline.example.com',
  PORT: '0'
})

/** The real server in this process, on a throwaway database and a real SMTP catcher. */
export async function startTestServer({ environment, parts, database } = {}) {
  database ??= await createThrowawayDatabase()
  const mail = await startMailCatcher()
  const settings = readSettings({ ...serverEnvironment(database.url, mail.url), LOG_LEVEL: 'silent', ...environment })
  const server = await startServer(settings, parts)

  async function expiringTables() {
    const columns = await server.db.rows(
      `SELECT table_name FROM information_schema.columns WHERE column_name = 'expires_at' ORDER BY 1`
    )
    return columns.map((column) => column.table_name)
  }

  return {
    ...scenarioOn(server.url, mail),
    db: server.db,
    databaseUrl: database.url,
    expiringTables,

    /** Brings every expiry nearer by a PostgreSQL interval. */
    async letTimePass(interval) {
      for (const table of await expiringTables())
        await server.db.rows(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [interval])
    },

    async close() {
      await server.close()
      await mail.close()
      await database.drop()
    }
  }
}
