import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { startPreview } from './preview.js'

/** Starts a preview for one file of journeys. A journey opens phones of its own, and fails if any of them throws. */
export async function startJourneys() {
  const server = await startPreview()
  after(() => server.close())

  const journey = (title, walk) =>
    test(title, { timeout: 300_000 }, async () => {
      const phones = []
      try {
        await walk(async (options) => {
          phones.push(await server.openPhone(options))
          return phones.at(-1)
        })
        assert.deepEqual(
          phones.flatMap(({ crashes }) => crashes),
          []
        )
      } finally {
        await Promise.all(phones.map(({ context }) => context.close()))
      }
    })

  return { server, journey }
}

export async function signInOn(phone, server, email) {
  await phone.fill({ Email: email })
  await phone.tap('Send code')
  await phone.see('Check your mail')
  await phone.enterCode(server.mail.signInCodeFor(email))
}

export async function openList(phone, name) {
  await phone.openTab('Station')
  await phone.tap(name)
}

export async function joinOn(phone, code, passcode) {
  await phone.fill({ 'Station code': code, Passcode: passcode })
  await Promise.all([phone.page.waitForResponse('**/stations/join'), phone.tap('Join station')])
}
