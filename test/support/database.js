import { randomBytes } from 'node:crypto'

import { adminQuery, databaseUrlFor } from '../../dev/localPostgres.js'

/** An empty database of the caller's own. */
export async function createThrowawayDatabase() {
  const name = `mastline_test_${randomBytes(6).toString('hex')}`
  await adminQuery(`CREATE DATABASE ${name}`)
  return { url: databaseUrlFor(name), drop: () => adminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) }
}
