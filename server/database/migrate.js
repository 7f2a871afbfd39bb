import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

/** Applies the migrations that this database lacks, and returns their names. Processes that start together take turns. */
export async function migrate(databaseUrl) {
  const applied = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {}
  })
  return applied.map(({ name }) => name)
}
