import { MINUTE_MS } from './counters.js'

const EXPIRING_TABLES = ['sessions', 'sign_in_codes', 'passkey_challenges', 'counters', 'join_failures']

export async function sweepExpired(db) {
  for (const table of EXPIRING_TABLES) await db.rows(`DELETE FROM ${table} WHERE expires_at < now()`)
}

export function sweepWhileRunning(app, db) {
  const sweep = () => sweepExpired(db).catch((err) => app.log.warn({ err }, 'could not sweep expired rows'))
  const timer = setInterval(sweep, 10 * MINUTE_MS).unref()
  app.addHook('onReady', sweep)
  app.addHook('onClose', async () => clearInterval(timer))
}
