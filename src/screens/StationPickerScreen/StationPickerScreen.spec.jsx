import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'
import { PASSCODE } from '../../../test/support/scenario.js'

it("creates a station whose default recipients start with the creator's address", async () => {
  const account = await server.signIn('engineer@example.com')
  const phone = await launchApp({ as: { account } })
  await phone.tap('Create station')
  await phone.fill({ 'Station name': 'M', Passcode: 'short' })
  await phone.tap('Create station')
  await phone.see('Use 2 to 60 characters')
  await phone.see('Use 6 to 20 characters')

  await phone.fill({
    'Station name': 'Metro 4',
    Passcode: PASSCODE,
    'Add addresses': 'Receive desk <desk@example.com>'
  })
  await phone.tap('Create station')
  await phone.see('Add a receiver site')
  await phone.open('Station', 'Recipients')
  await phone.see('engineer@example.com')
  await phone.see('desk@example.com · Notified by default')
})

it('counts a lock-out down', async () => {
  const { station } = await server.newStation()
  const account = await server.signIn()
  for (let tries = 0; tries < 5; tries++)
    await account.send('POST', '/stations/join', { code: station.joinCode, passcode: 'wrong' })
  const phone = await launchApp({ as: { account } })
  await phone.tap('Join station')
  await phone.fill({ 'Station code': station.joinCode, Passcode: PASSCODE })
  await phone.tap('Join station')

  await phone.see(/locked out of this station for 15 minutes/)
  await phone.wait(11 * 60_000)
  await phone.see(/locked out of this station for 4 minutes/)
})

it("switches between stations, and never shows one's data under another", async () => {
  const { admin, phone } = await launchAtSite()
  const other = await server.newStation({ account: admin.account, name: 'Channel 9' })
  await other.save('sites', { name: 'South Relay', lat: 39.7, lon: -75.5 })
  const switchTo = async (name) => {
    for (const button of ['Settings', 'Switch station', name]) await phone.tap(button)
  }

  await switchTo('Channel 9')
  await phone.hear('Aim the truck at 180.0 degrees true.')
  await phone.tap('Receiver site: South Relay')
  await phone.seeNo('North Ridge')
  await phone.tap('Back')
  await switchTo('Metro 4')
  await phone.hear('Aim the truck at 89.8 degrees true.')
})
