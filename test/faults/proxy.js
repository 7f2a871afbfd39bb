import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** A TCP proxy on loopback to `target`. A reply for which `shouldDrop` is true ends its connection instead of arriving. */
export async function startProxy(target, shouldDrop = () => false) {
  const clients = new Set()

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ ...target, noDelay: true })
    clients.add(client)
    client.pipe(upstream)
    upstream.on('data', (reply) => (shouldDrop(reply) ? client.destroy() : client.write(reply)))
    upstream.on('close', () => client.end())
    client.on('close', () => {
      clients.delete(client)
      upstream.destroy()
    })
    for (const socket of [client, upstream]) socket.on('error', () => {})
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const cut = () => clients.forEach((client) => client.destroy())
  return {
    host: `127.0.0.1:${server.address().port}`,
    cut,
    close() {
      cut()
      server.close()
    }
  }
}
