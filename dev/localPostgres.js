import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

import pg from 'pg'

const DEBIAN_SOCKETS = '/var/run/postgresql'
const HOMEBREW_SOCKETS = '/tmp'

function localUrl() {
  const sockets = existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : HOMEBREW_SOCKETS
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(sockets)}/postgres`
}

const adminUrl = () => process.env.DATABASE_URL || localUrl()

/** The address of a database beside the one that dev and tests connect to first. */
export function databaseUrlFor(name) {
  const url = new URL(adminUrl())
  url.pathname = `/${name}`
  return url.href
}

class PostgresSetupError extends Error {
  constructor(cause) {
    const remedy = process.env.DATABASE_URL
      ? 'Check DATABASE_URL.'
      : 'Start PostgreSQL and, on Linux, run `sudo -u postgres createuser --createdb $USER`; or set DATABASE_URL.'
    super(`Cannot use PostgreSQL (${cause.message || cause.code}). ${remedy}`, { cause })
  }
}

export async function adminQuery(text, values) {
  let client
  try {
    client = new pg.Client({ connectionString: adminUrl(), connectionTimeoutMillis: 10_000 })
    await client.connect()
    return await client.query(text, values)
  } catch (error) {
    throw new PostgresSetupError(error)
  } finally {
    await client?.end()
  }
}
