import { setTimeout as sleep } from 'node:timers/promises'

import { createApi } from '../../src/api/index.js'
import { clock as realClock } from '../../src/device/clock.js'
import { openOutbox } from '../../src/store/outbox/openOutbox.js'
import { openStations } from '../../src/store/stations/openStations.js'

/** One launch of the app's real sync and outbox, with no screens. Every request passes through `link(send, path, body)`. */
export async function launchHeadlessApp({ url, account, storage, clock, link = (send) => send() }) {
  const direct = createApi({ baseUrl: url, clock: realClock, getToken: () => account.token })
  const api = Object.fromEntries(
    Object.entries(direct).map(([verb, request]) => [verb, (...given) => link(() => request(...given), ...given)])
  )
  const parts = { storage, api, clock, userId: account.user.id, onChange() {} }
  const stations = await openStations(parts)
  const outbox = await openOutbox({ ...parts, stations })
  outbox.resume()
  return { stations, outbox }
}

/** Resolves once every entry is sent or has failed. */
export async function untilDrained(outbox) {
  while (outbox.list().some(({ status }) => status === 'queued' || status === 'sending')) await sleep(10)
}
