import assert from 'node:assert/strict'

import { signInOn, startJourneys } from '../support/journeys.js'
import { newEmail } from '../support/scenario.js'

const { server, journey } = await startJourneys()

const NO_STATION = "You're not in a station yet"

async function signOut(phone) {
  await phone.tap('Settings')
  await phone.tap('Sign out')
  await phone.see('Sign out?')
  await phone.tap('Sign out')
}

async function phoneWithPasskey(openPhone, email = newEmail()) {
  const phone = await openPhone()
  const devTools = await phone.context.newCDPSession(phone.page)
  await devTools.send('WebAuthn.enable')
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true
    }
  })
  await signInOn(phone, server, email)
  await phone.tap('Add a passkey')
  await phone.see('Passkey added')
  return phone
}

async function assertionFrom({ page }) {
  return page.evaluate(
    async (options) => {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options)
      return (await navigator.credentials.get({ publicKey })).toJSON()
    },
    await server.nobody.post('/auth/passkey/request', {})
  )
}

async function verdictOn(assertion) {
  const { body } = await server.nobody.send('POST', '/auth/passkey/verify', assertion)
  return body.error?.code ?? body.user.email
}

journey('a passkey is offered once, and signs its owner in again', async (openPhone) => {
  const email = newEmail()
  const phone = await phoneWithPasskey(openPhone, email)
  await signOut(phone)
  await phone.tap('Use a passkey')
  await phone.see(NO_STATION)

  await signOut(phone)
  await signInOn(phone, server, email)
  await phone.see(NO_STATION)
  assert.equal(await phone.control('Add a passkey').count(), 0)
})

journey('a replayed challenge is refused', async (openPhone) => {
  const email = newEmail()
  const assertion = await assertionFrom(await phoneWithPasskey(openPhone, email))
  assert.equal(await verdictOn(assertion), email)

  // Synced passkeys always count 0, so the challenge alone must stop a replay.
  await server.db.rows('UPDATE passkeys SET counter = 0')
  assert.equal(await verdictOn(assertion), 'passkey_refused')
})

journey('an assertion made on another origin is refused', async (openPhone) => {
  const phone = await phoneWithPasskey(openPhone)
  await phone.page.goto(`${server.url.replace('127.0.0.1', 'localhost')}/health`)
  assert.equal(await verdictOn(await assertionFrom(phone)), 'passkey_refused')
})

journey('a removed passkey is refused, and the code still works', async (openPhone) => {
  const email = newEmail()
  const phone = await phoneWithPasskey(openPhone, email)
  await phone.tap('Settings')
  await phone.tap('Passkeys')
  await phone.tap('Remove passkey')
  await phone.tap(/^Remove$/)
  await phone.see('No passkeys')
  await phone.relaunch()

  await signOut(phone)
  await phone.tap('Use a passkey')
  await phone.see('That passkey was not accepted. Sign in with a code instead.')
  await signInOn(phone, server, email)
  await phone.see(NO_STATION)
})
