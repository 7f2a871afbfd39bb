import closeWithGrace from 'close-with-grace'

import { createLog } from './log.js'
import { readSettings } from './settings.js'
import { startServer } from './startServer.js'

// Long enough for a message that is already with SMTP to finish.
const SHUTDOWN_GRACE_MS = 15_000

try {
  const settings = readSettings(process.env)
  const log = createLog(settings.logLevel)
  const server = await startServer(settings, { log })

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: log }, async ({ err, signal }) => {
    log[err ? 'error' : 'info']({ err, signal }, 'stopping')
    await server.close()
  })
} catch (error) {
  process.stderr.write(`Mastline cannot start. ${error.message || error.code}\n`)
  process.exit(1)
}
