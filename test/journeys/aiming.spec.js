import assert from 'node:assert/strict'

import { openList, startJourneys } from '../support/journeys.js'
import { SMALL_PHONE } from '../support/phone.js'
import { buildCrowdedStation } from './tour/crowdedStation.js'

const { server, journey } = await startJourneys()

const stationWithSite = async () => (await server.stationWithSite()).admin

journey('acceptance 8: Call site is disabled until the site has a phone, then dials it', async (openPhone) => {
  const phone = await openPhone({ as: await stationWithSite() })
  assert.ok(await phone.control('Call site').isDisabled())

  await openList(phone, 'Sites')
  await phone.tap('North Ridge')
  await phone.fill({ 'Operator phone': '555 0142' })
  await phone.tap('Save')
  await phone.see('Enter a full number with country code')
  await phone.fill({ 'Operator phone': '+1 (215) 555-0142' })
  await phone.tap('Save')
  await phone.see('Add site')
  await phone.back()

  await phone.openTab('Aim')
  await phone.tap('Call site')
  assert.equal((await phone.conditions()).dialled, '+12155550142')
})

journey('acceptance 12: with location denied, Aim says so and takes typed coordinates', async (openPhone) => {
  const phone = await openPhone({ as: await stationWithSite(), conditions: { location: 'denied' } })
  await phone.see('Location needed to aim')
  await phone.tap('Open settings')
  assert.equal((await phone.conditions()).settingsOpenedFor, 'denied')

  await phone.tap('Type a position')
  await phone.fill({ Latitude: '40', Longitude: '75 30 W' })
  await phone.tap('Use position')
  for (const text of ['89.8°', '269.8°', '42.6 km', 'Typed position']) await phone.see(text)
})

const hiddenByScrolling = (phone) =>
  phone.page.getByTestId('compass').evaluate((compass) => {
    let scroller = compass
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement
    return scroller.scrollHeight - scroller.clientHeight
  })

journey('the figures, the arrow and the buttons fit 360×640, warnings and all', async (openPhone) => {
  for (const as of [await stationWithSite(), await buildCrowdedStation(server)]) {
    const phone = await openPhone({ as, viewport: SMALL_PHONE })
    await phone.see('89.8°')
    assert.equal(await hiddenByScrolling(phone), 0)

    await phone.set({ accuracyM: 120, isCompassPoor: true })
    await phone.see(/^Poor GPS/)
    assert.equal(await hiddenByScrolling(phone), 0)

    await phone.set({ lon: -77.5, accuracyM: 5, isCompassPoor: false })
    await phone.see('Exact from site')
    assert.equal(await hiddenByScrolling(phone), 0)
    const { y, height } = await phone.control('Log shot').boundingBox()
    assert.ok(y + height <= SMALL_PHONE.height)
  }
})
