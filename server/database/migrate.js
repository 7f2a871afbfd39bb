import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

/** Applies the migrations that this database lacks, and returns their names. Processes that start together take turns. */
export async function migrate(databaseUrl) {
  const dbClient = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  // A broken connection also fails the statement that was using it.
  dbClient.on('error', () => {})
  await dbClient.connect()

  const applied = await runner({
    dbClient,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {}
  }).finally(() => dbClient.end())
  return applied.map(({ name }) => name)
}
