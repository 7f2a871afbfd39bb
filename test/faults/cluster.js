import pg from 'pg'

import { startProxy } from './proxy.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'
import { createThrowawayDatabase } from '../support/database.js'
import { freePort } from '../support/freePort.js'
import { serverEnvironment } from '../support/server.js'
import { startServerProcess } from '../support/serverProcess.js'

async function proxyDatabase(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl)
  const proxy = await startProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port })
  const url = Object.assign(new URL(databaseUrl), { host: proxy.host })
  url.searchParams.delete('host')
  return { ...proxy, url: url.href }
}

/** Two production servers, whose PostgreSQL and SMTP lie behind proxies, and the ways to harm them. */
export async function startCluster() {
  const database = await createThrowawayDatabase()
  const mail = await startMailCatcher()
  const databaseProxy = await proxyDatabase(database.url)
  let breaks = 0
  let isAcceptanceDoomed = false
  let restarting = null

  const smtpProxy = await startProxy({ host: '127.0.0.1', port: new URL(mail.url).port }, (reply) => {
    if (!isAcceptanceDoomed || !reply.includes('message queued')) return false
    isAcceptanceDoomed = false
    breaks += 1
    return true
  })

  const ports = [await freePort(), await freePort()]
  const start = (port) =>
    startServerProcess({ ...serverEnvironment(databaseProxy.url, `smtp://${smtpProxy.host}`), PORT: String(port) })
  const servers = await Promise.all(ports.map(start))

  // As a service manager would, since a server that loses its database while starting gives up.
  const restart = (port) =>
    start(port).catch((error) =>
      error.message.includes('Mastline cannot start') ? restart(port) : Promise.reject(error)
    )

  const asBreak =
    (harm) =>
    (...given) => {
      breaks += 1
      return harm(...given)
    }

  return {
    mail,
    urls: servers.map(({ url }) => url),

    /** How many times a process has died or a link has dropped. */
    breaks: () => breaks,
    cutDatabase: asBreak(databaseProxy.cut),
    dropNextAcceptance: () => !isAcceptanceDoomed && (isAcceptanceDoomed = true),

    isRestarting: () => restarting !== null,
    killServer: asBreak((index) => {
      restarting = servers[index].stop('SIGKILL').then(async () => {
        servers[index] = await restart(ports[index])
        restarting = null
      })
    }),

    async heal() {
      mail.isFailing = isAcceptanceDoomed = false
      await restarting
    },

    async close() {
      await restarting
      await Promise.all(servers.map((server) => server.stop('SIGKILL')))
      await Promise.all([databaseProxy.close(), smtpProxy.close(), mail.close(), database.drop()])
    }
  }
}
