import { launchAtSite, server } from '../../../test/jest/app.jsx'
import { THEMES } from '../../styles/index.js'

it('changes the display name, the units and the theme', async () => {
  const { phone } = await launchAtSite()
  await phone.tap('Settings')
  await phone.tap('Display name')
  await phone.fill({ Name: 'Day crew' })
  await phone.tap('Save')
  await phone.see('Day crew')
  for (const [row, choice] of [
    ['Units of distance', 'Miles'],
    ['Theme', 'Dark']
  ]) {
    await phone.tap(row)
    await phone.tap(choice, 'radio')
  }

  await phone.relaunch()
  expect((await phone.see('26.5 mi'))[0]).toHaveStyle({ color: THEMES.dark.colors.onSurface })
  await phone.tap('Notify team')
  await phone.see(/Sent by: Day crew/)
})

it('lists passkeys and licences', async () => {
  const { phone } = await launchAtSite()
  for (const button of ['Settings', 'Passkeys']) await phone.tap(button)
  await phone.see('No passkeys')
  for (const button of ['Back', 'Licences', /MIT$/]) await phone.tap(button)
  await phone.see(/Permission is hereby granted/)
})

it("keeps a signed-out user's queue from the next user, and sends it on their return", async () => {
  const { admin, phone } = await launchAtSite({ site: { recipientEmails: ['desk@example.com'] } })
  const crew = await server.newCrew(admin)
  await phone.set({ isAirplaneMode: true })
  for (const button of ['Notify team', 'Send', 'Settings', 'Sign out']) await phone.tap(button)
  await phone.see(/^1 entry has not been sent/)
  await phone.tap('Sign out')

  await phone.set({ isAirplaneMode: false })
  await phone.signIn(crew.account.user.email)
  await phone.tap('Metro 4')
  await phone.see('89.8°')
  await phone.wait(60_000)
  await phone.tap('Outbox')
  await phone.see('Nothing is waiting')
  expect(server.mail.mails).toEqual([])

  for (const button of ['Back', 'Settings', 'Sign out', 'Sign out']) await phone.tap(button)
  await phone.signIn(admin.account.user.email)
  await phone.see('89.8°')
  await phone.tap(/^Outbox/)
  await phone.see(/^Sent · /)
  expect(server.mail.mails.map(({ replyTo }) => replyTo)).toEqual([admin.account.user.email])
})

it('deletes the account, after saying what that does', async () => {
  const { admin, phone } = await launchAtSite()
  for (const button of ['Settings', 'Delete account']) await phone.tap(button)
  await phone.see(/Your shots stay with their stations, unnamed/)
  await phone.tap('Delete account')

  await phone.see('Send code')
  expect((await admin.account.send('GET', '/me')).status).toBe(401)
  expect(await phone.device.storage.getAllKeys()).toEqual(['v1/choices'])
})
