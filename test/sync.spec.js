import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, afterEach, it } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'

import { shotSchema } from '@mastline/core'

import { launchHeadlessApp } from './support/headlessApp.js'
import { createManualClock } from './support/manualClock.js'
import { createMemoryStorage } from './support/memoryStorage.js'
import { messageTo, newEmail, shotAt } from './support/scenario.js'
import { seedShots } from './support/seedShots.js'
import { startTestServer } from './support/server.js'
import { UnreachableError } from '../src/api/index.js'

const MINUTE_MS = 60_000

const server = await startTestServer()
after(() => server.close())
afterEach(() => (server.mail.isFailing = false))

const working = (send) => send()
const offline = () => Promise.reject(new UnreachableError())
const losingReplies = (send) => send().then(offline)

/** A crew member's phone, whose `link` to the server can be changed at any time. */
async function newPhone() {
  const { admin, site } = await server.stationWithSite()
  const { stationId } = site
  const { account } = await server.newCrew(admin)
  const [clock, storage] = [createManualClock(), createMemoryStorage()]

  const phone = {
    admin,
    site,
    storage,
    link: working,
    sync: () => phone.stations.get(stationId),
    statuses: () => phone.outbox.list().map(({ status }) => status),

    async launch() {
      phone.outbox?.pause()
      Object.assign(
        phone,
        await launchHeadlessApp({ url: server.url, account, storage, clock, link: (send) => phone.link(send) })
      )
    },

    async wait(ms = 0) {
      const untilIdle = async () => {
        while (phone.statuses().includes('sending')) await sleep(1)
      }
      await untilIdle()
      await clock.advance(ms, untilIdle)
    },

    async notify(desk = newEmail()) {
      await phone.outbox.sendMessage({ id: randomUUID(), stationId, message: messageTo(site, { toEmails: [desk] }) })
      return desk
    },

    async log(fields, shown) {
      const entry = {
        id: shown?.id ?? randomUUID(),
        stationId,
        shot: shotSchema.parse({ ...shotAt(site), ...shown, ...fields }),
        shown
      }
      await phone.outbox.saveShot(entry)
      return { ...entry.shot, id: entry.id, stationId }
    },

    /** Lets the next request reach the server. Resolves, once it has, with the function that delivers the reply. */
    holdNextReply: () =>
      new Promise((held) => {
        phone.link = async (send) => {
          phone.link = working
          const reply = await send()
          await new Promise(held)
          return reply
        }
      })
  }
  await phone.launch()
  await phone.stations.refresh()
  await phone.sync().pull()
  return phone
}

it('makes one shot and one mail when replies are lost after the server acted', async () => {
  const phone = await newPhone()
  phone.link = losingReplies
  const desk = await phone.notify()
  await phone.log()
  await phone.wait(MINUTE_MS)
  assert.deepEqual(phone.statuses(), ['queued', 'queued'])

  phone.link = working
  await phone.wait(MINUTE_MS)
  assert.deepEqual(phone.statuses(), ['sent'])
  assert.deepEqual([server.mailsTo(desk).length, (await phone.admin.list('shots')).length], [1, 1])
})

it('resumes at launch when the app was closed in the middle of a send', async () => {
  const phone = await newPhone()
  const held = phone.holdNextReply()
  const desk = await phone.notify()
  await phone.log()
  await held

  await phone.launch()
  await phone.wait()
  assert.deepEqual(
    [phone.statuses(), server.mailsTo(desk).length, (await phone.sync().readShots()).length],
    [['sent'], 1, 1]
  )
})

it('uses no retries in ten minutes offline, then sends the message as delayed', async () => {
  const phone = await newPhone()
  phone.link = offline
  const desk = await phone.notify()
  await phone.wait(10 * MINUTE_MS)
  assert.equal(phone.outbox.list()[0].attempts, 0)

  phone.link = working
  phone.outbox.nudge()
  await phone.wait()
  assert.match(server.mailsTo(desk)[0].text, /^DELAYED: this message waited 10 min/)
})

it('fails a message after five retries with backoff, and sends it on Retry', async () => {
  const phone = await newPhone()
  server.mail.isFailing = true
  const desk = await phone.notify()
  const attempts = []
  for (const seconds of [0, 2, 4, 8, 16, 31, 1, 600]) {
    await phone.wait(seconds * 1000)
    attempts.push(phone.outbox.list()[0].attempts)
  }
  assert.deepEqual(attempts, [1, 2, 3, 4, 5, 5, 6, 6])
  const [{ id, status, lastError }] = phone.outbox.list()
  assert.deepEqual([status, lastError], ['failed', 'The mail server did not take the message.'])

  server.mail.isFailing = false
  await phone.outbox.retry(id)
  await phone.wait()
  assert.deepEqual([phone.statuses(), server.mailsTo(desk).length], [['sent'], 1])
})

it('does not let a refused entry block the next', async () => {
  const phone = await newPhone()
  await phone.log({ siteId: randomUUID() })
  await phone.log({ note: 'Next' })
  await phone.wait()
  assert.deepEqual([phone.statuses(), (await phone.admin.list('shots'))[0].note], [['failed'], 'Next'])
})

it('keeps an edit made while the shot uploads', async () => {
  const phone = await newPhone()
  const held = phone.holdNextReply()
  const shot = await phone.log({ note: 'First' })
  const deliverReply = await held
  await phone.log({ note: 'Second' }, shot)
  deliverReply()

  await phone.wait()
  const shots = [...(await phone.admin.list('shots')), ...(await phone.sync().readShots())]
  assert.deepEqual(
    shots.map(({ note }) => note),
    ['Second', 'Second']
  )
})

it('does not bring a deleted shot back with a feed page that was already on its way', async () => {
  const phone = await newPhone()
  const shot = await phone.log()
  await phone.wait()
  const held = phone.holdNextReply()
  const pulling = phone.sync().pull()
  const deliverPage = await held

  await phone.outbox.deleteShot(shot)
  await phone.wait()
  deliverPage()
  await pulling
  assert.deepEqual([await phone.sync().readShots(), await phone.admin.list('shots')], [[], []])
})

it('stores a long history in values under 2 MB, and reads it back whole', async () => {
  const phone = await newPhone()
  await seedShots(server.db, phone.site.stationId, 3000)
  await server.db.rows(`UPDATE shots SET note = repeat('語', 1000) WHERE station_id = $1`, [phone.site.stationId])
  await phone.sync().pull()

  await phone.launch()
  assert.equal((await phone.sync().readShots()).length, 3000)
  const values = Object.values(await phone.storage.getMany(await phone.storage.getAllKeys()))
  assert.ok(values.every((value) => Buffer.byteLength(value) < 2 ** 21))
})
