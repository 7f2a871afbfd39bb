import pg from 'pg'

const statementNames = new Map()

// Naming a statement has each connection parse and plan it only once.
function prepared(text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`)
  return { name: statementNames.get(text), text, values }
}

function queriesOn(connection) {
  const rows = async (text, values) => (await connection.query(prepared(text, values))).rows
  return { rows, row: async (text, values) => (await rows(text, values))[0] }
}

/** `rows` and `row` run one statement. `transaction` hands the same pair to its callback. */
export function connectDatabase({ databaseUrl, databaseConnections }, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databaseConnections,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    // A connection that has silently died must not hold up those who wait behind it.
    query_timeout: 30_000,
    // A process that vanishes mid-transaction must not keep a station locked.
    idle_in_transaction_session_timeout: 15_000
  })
  // A broken connection also fails the statement that was using it, and that is where it is handled.
  pool.on('connect', (client) => client.on('error', () => {}))
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'))

  async function transaction(work) {
    const client = await pool.connect()
    let isBroken = false
    try {
      await client.query('BEGIN')
      const result = await work(queriesOn(client))
      await client.query('COMMIT')
      return result
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true))
      throw error
    } finally {
      client.release(isBroken)
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() }
}

/** Makes transactions that name the same subject run one at a time, across all server processes. */
export const takeTurn = (tx, subject) => tx.rows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [subject])
