import assert from 'node:assert/strict'

import { signInOn, startJourneys } from '../support/journeys.js'
import { newEmail } from '../support/scenario.js'

const { server, journey } = await startJourneys()

journey('acceptance 1: a new account sees an empty Station Picker, with Create and Join', async (openPhone) => {
  const phone = await openPhone()
  await signInOn(phone, server, newEmail())

  await phone.see("You're not in a station yet")
  assert.ok(await phone.control('Create station').isEnabled())
  assert.ok(await phone.control('Join station').isEnabled())
})

journey('acceptance 2: whoever creates a station is its admin, and Aim asks for a site', async (openPhone) => {
  const account = await server.signIn()
  const phone = await openPhone({ as: { account } })
  await phone.tap('Create station')
  await phone.fill({ 'Station name': 'Metro 4', Passcode: 'skyline77' })
  await phone.tap('Create station')

  await phone.see('Add a receiver site')
  const { items } = await account.get('/stations')
  assert.deepEqual(
    items.map(({ name, role }) => [name, role]),
    [['Metro 4', 'admin']]
  )
})

journey('acceptance 3: a site due east reads 89.8°, 269.8° and 42.6 km', async (openPhone) => {
  const phone = await openPhone({ as: await server.newStation(), conditions: { lat: 40, lon: -75.5 } })
  await phone.tap('Add a receiver site')
  await phone.fill({ Name: 'North Ridge', Latitude: '40.0', Longitude: '−75.0' })
  await phone.tap('Save')

  for (const figure of ['89.8°', '269.8°', '42.6 km']) await phone.see(figure)
})

journey('with no network, the last session opens straight to the figures', async (openPhone) => {
  const { admin } = await server.stationWithSite()
  const phone = await openPhone({ as: admin })
  await phone.see('89.8°')

  await phone.set({ isAirplaneMode: true, lon: -74.5 })
  await phone.relaunch()
  await phone.see('Offline')
  await phone.control('Aim the truck at 270.2 degrees true', 'group').waitFor()
})

journey('the preview opens the sample station in one click, and its panel moves the truck', async (openPhone) => {
  const { page } = await openPhone({ viewport: { width: 1280, height: 900 } })
  await page.goto(server.origin)
  await page.getByRole('button', { name: 'Open as crew' }).click()
  const frame = page.frameLocator('iframe')
  await frame.getByRole('button', { name: 'Call site' }).click()
  await page.getByText('+12155550142').waitFor()

  await page.getByLabel('Latitude').fill('40.041694')
  await page.getByLabel('Longitude').fill('-75.236139')
  await frame.getByText('You are at the site').waitFor()
})
