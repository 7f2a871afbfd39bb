import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises'

import { UnreachableError } from '../../src/api/index.js'
import { clock } from '../../src/device/clock.js'
import { launchHeadlessApp } from '../support/headlessApp.js'
import { createMemoryStorage } from '../support/memoryStorage.js'

// The outbox's pauses run this much faster, so that a message can use up its retries within a run.
const SPEED = 50
const LATE_MS = 300

const never = () => new Promise(() => {})
const outOfReach = () => Promise.reject(new UnreachableError())

export const LINK_FAULTS = {
  'dropped requests': outOfReach,
  'dropped replies': (send) => send().finally(outOfReach),
  'late replies': (send) => send().finally(() => sleep(LATE_MS)),
  'requests that arrive after the phone gave up'(send) {
    sleep(LATE_MS)
      .then(send)
      .catch(() => {})
    return outOfReach()
  }
}

/** A phone that runs the app's sync and outbox, and suffers what is asked of it. `watch` wraps each request that leaves it. */
export function createPhone({ account, urls, dice, watch }) {
  const disk = createMemoryStorage()
  const phone = { linkFaults: [], clockSkewMs: 0, isDoomed: false, losesNextReceipt: false, launch }

  /** Resolves with `{ stations, outbox, died }`. Once a launch has died, nothing that it awaits ever ends. */
  async function launch() {
    let isDead = false
    let die
    const died = new Promise((resolve) => (die = resolve))

    const write = (method) => async (given) => {
      await nextTurn()
      if (isDead) return never()
      if (!phone.isDoomed) return disk[method](given)
      phone.isDoomed = false
      isDead = true
      if (dice.below(2)) await disk[method](given)
      phone.app = launch()
      die()
      return never()
    }

    const app = await launchHeadlessApp({
      account,
      url: dice.oneOf(urls),
      storage: { ...disk, setMany: write('setMany'), removeMany: write('removeMany') },
      clock: { now: () => Date.now() + phone.clockSkewMs, after: (ms, callback) => clock.after(ms / SPEED, callback) },
      link(send, path, body) {
        if (isDead) return never()
        async function watched() {
          const answer = await watch(send, path, body)
          if (path !== '/messages' || !phone.losesNextReceipt) return answer
          phone.losesNextReceipt = false
          return outOfReach()
        }
        return phone.linkFaults.shift()?.(watched) ?? watched()
      }
    })
    return { ...app, died }
  }

  phone.app = launch()
  return phone
}
