import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'

it('shows a bad address and a refused code inline, then signs in', async () => {
  const phone = await launchApp()
  await phone.fill({ Email: 'desk@example' })
  await phone.tap('Send code')
  await phone.see('Enter an email address like name@example.com')

  await phone.fill({ Email: 'Desk@Example.com ' })
  await phone.tap('Send code')
  await phone.fill({ 'Sign-in code': '000000' })
  await phone.see('That code is wrong or has expired.')
  await phone.fill({ 'Sign-in code': server.mail.signInCodeFor('desk@example.com') })
  await phone.see("You're not in a station yet")
})

it('says when the server is out of reach, and keeps the address', async () => {
  const phone = await launchApp({ conditions: { isAirplaneMode: true } })
  await phone.fill({ Email: 'desk@example.com' })
  await phone.tap('Send code')
  await phone.see(/out of reach/)
  expect(await phone.box('Email')).toHaveDisplayValue('desk@example.com')
})

it('falls back to the code when a passkey is cancelled', async () => {
  const phone = await launchApp()
  phone.device.passkeys.get.mockResolvedValue(null)
  await phone.tap('Use a passkey')
  await phone.see(/^No passkey was used/)
})

it('still aims and queues after a 401, and sends once the same user signs in again', async () => {
  const { admin, phone } = await launchAtSite({ site: { recipientEmails: ['desk@example.com'] } })
  server.endSessions()
  await phone.comeBackAfter(0)
  await phone.see('Signed out')
  await phone.see('89.8°')
  await phone.tap('Notify team')
  await phone.tap('Send')
  await phone.tap('Outbox: Signed out · 1 waiting')

  await phone.tap('Sign in')
  await phone.signIn(admin.account.user.email)
  await phone.see(/^Sent · /)
  expect(server.mail.mails).toHaveLength(1)
})
