import { setTimeout as sleep } from 'node:timers/promises'

import { audit, createLedger, factsOf } from './audit.js'
import { startCluster } from './cluster.js'
import { createDice } from './dice.js'
import { FAULTS } from './faults.js'
import { OPERATIONS, SITE_FIELDS } from './operations.js'
import { createPhone } from './phone.js'
import { ServerError, UnreachableError } from '../../src/api/index.js'
import { untilDrained } from '../support/headlessApp.js'
import { NORTH_RIDGE, scenarioOn, times } from '../support/scenario.js'

const STATIONS = 4
const OPERATIONS_PER_FAULT = 8
const LONGEST_PAUSE_MS = 600

/** A station's five members, each with a phone that has downloaded it. */
async function formCrews({ cluster, ledger, seed }) {
  async function watch(send, path, body) {
    const breaksBefore = cluster.breaks()
    return send().finally(() => path === '/messages' && cluster.breaks() > breaksBefore && ledger.exposed(body.id))
  }

  const scenario = scenarioOn(cluster.urls[0], cluster.mail)
  const admin = await scenario.newStation()
  const sites = await Promise.all(times(3, () => admin.save('sites', NORTH_RIDGE)))
  for (const [fact, value] of factsOf('sites', sites)) ledger.confirmed(fact, value)

  const crews = Object.keys(SITE_FIELDS).map(async (siteField) => {
    const member = await scenario.newCrew(admin)
    const dice = createDice(`${seed}:${siteField}`)
    const phone = createPhone({ account: member.account, urls: cluster.urls, dice, watch })
    const { stations } = await phone.app
    await stations.refresh()
    await stations.get(member.station.id).pull()
    return { member, phone, dice, siteField }
  })
  return Promise.all(crews)
}

async function operate({ member, phone, dice, siteField }, ledger, serial) {
  const { stations, outbox, died } = await phone.app
  const stationId = member.station.id
  const sync = stations.get(stationId)

  async function attempt() {
    const context = {
      ...(await sync.readSetup()),
      sync,
      outbox,
      stationId,
      userId: member.account.user.id,
      siteField,
      dice,
      serial
    }
    const { fact, value, run } = await dice.oneOf(OPERATIONS)(context)
    ledger.tried(fact, value)
    try {
      await run()
      ledger.confirmed(fact, value)
    } catch (error) {
      if (!(error instanceof ServerError || error instanceof UnreachableError)) throw error
    }
  }
  await Promise.race([attempt(), died])
}

async function comeToRest(crews) {
  for (const { phone } of crews) Object.assign(phone, { isDoomed: false, linkFaults: [] })
  // Requests that were held back must land before the last look.
  await sleep(1000)
  for (const { phone } of crews) await untilDrained((await phone.app).outbox)
  for (const { member, phone } of crews) {
    await (await phone.app).stations.get(member.station.id).pull()
    // The audit must read what was stored, not what was only in memory.
    phone.app = phone.launch()
  }
}

/** Twenty phones work while faults strike. The seed fixes what is thrown; how the throws interleave is up to the machine. */
export async function runFaults({ seed, operations }) {
  const cluster = await startCluster()
  try {
    const ledger = createLedger()
    const crews = (
      await Promise.all(times(STATIONS, (index) => formCrews({ cluster, ledger, seed: `${seed}:${index}` })))
    ).flat()
    const dice = createDice(seed)
    const faults = Object.fromEntries(Object.keys(FAULTS).map((name) => [name, 0]))
    let serial = 0

    function strike() {
      const name = dice.oneOf(Object.keys(FAULTS))
      if (FAULTS[name]({ cluster, dice, phone: dice.oneOf(crews).phone }) !== false) faults[name] += 1
    }

    async function work(crew) {
      while (serial < operations) {
        if (++serial % OPERATIONS_PER_FAULT === 0) strike()
        await operate(crew, ledger, serial)
        // Half of the operations follow at once, while the one before is still on its way.
        await sleep(crew.dice.below(2) * crew.dice.below(LONGEST_PAUSE_MS))
      }
    }

    await Promise.all(crews.map(work))
    await cluster.heal()
    await comeToRest(crews)
    return { phones: crews.length, faults, ...(await audit({ ledger, crews, mails: cluster.mail.mails })) }
  } finally {
    await cluster.close()
  }
}
