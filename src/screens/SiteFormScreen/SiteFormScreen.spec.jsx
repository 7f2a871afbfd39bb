import { act, fireEvent, screen } from '@testing-library/react-native'

import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'
import { shotAt } from '../../../test/support/scenario.js'

async function addingSite(values) {
  const { admin, phone } = await launchAtSite()
  await phone.open('Station', 'Sites', 'Add site')
  await phone.fill({ Name: 'Harbor Roof', ...values })

  async function saved() {
    await phone.see('Sites')
    const [, added, ...extra] = await admin.list('sites')
    expect(extra).toEqual([])
    return added
  }
  return { phone, saved }
}

it('stores feet as metres and a phone as E.164, and shows who changed the site', async () => {
  const { phone, saved } = await addingSite({
    Latitude: '39.95, -75.16',
    'Antenna height': '500',
    'Operator phone': '+1 (215) 555-0177'
  })
  await phone.tap('ft', 'radio')
  await phone.tap('Save')
  expect(await saved()).toMatchObject({ antennaHeightM: 152.4, operatorPhone: '+12155550177' })

  await phone.tap('Harbor Roof')
  await phone.see(/^Last changed by engineer/)
})

it.each([
  ['39.95, 75.16', 'Fix sign and save', { lat: 39.95, lon: -75.16 }],
  ['-75.16, 39.95', 'Swap and save', { lat: 39.95, lon: -75.16 }],
  ['39.95, 75.16', 'Save as typed', { lat: 39.95, lon: 75.16 }]
])('doubts %s, and takes “%s” for an answer', async (Latitude, answer, position) => {
  const { phone, saved } = await addingSite({ Latitude })
  await phone.tap('Save')
  await phone.tap(answer)
  expect(await saved()).toMatchObject(position)
})

it("measures a station's first site from the phone", async () => {
  const phone = await launchApp({ as: await server.newStation() })
  await phone.tap('Add a receiver site')
  await phone.fill({ Name: 'North Ridge', Latitude: '40, 75' })
  await phone.tap('Save')
  await phone.see(/from where you are[^]*75\.000000° W/)
})

it('points out a site with the same name, or within 50 m', async () => {
  const { phone } = await addingSite({ Name: 'north  ridge', Latitude: '40.0002, -75' })
  await phone.tap('Save')
  await phone.see('There is already a site named North Ridge. North Ridge is within 50 m of this position.')
})

it('keeps the form through a failed save and a slip of Back, and a double tap makes one record', async () => {
  const { phone, saved } = await addingSite({ Latitude: '39.95, -75.16' })
  await phone.set({ isAirplaneMode: true })
  await phone.tap('Save')
  await phone.see(/out of reach/)
  await phone.tap('Back')
  await phone.tap('Keep editing')

  await phone.set({ isAirplaneMode: false })
  const save = await phone.control('Save')
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)))
  expect(await saved()).toMatchObject({ name: 'Harbor Roof' })
})

it('looks up an address, and says when that is not set up or finds nothing', async () => {
  const { phone } = await addingSite()
  await phone.tap('Find address')
  await phone.fill({ 'Address or place': 'City Hall' })
  await phone.tap('Search')
  await phone.see('Address lookup is not set up on this server. You can still type the coordinates.')

  server.answer('GET /geocode', () => ({ items: [] }))
  await phone.tap('Search')
  await phone.see(/^No match/)

  server.answer('GET /geocode', ({ query }) => ({
    items: [{ label: `${query.q}, Philadelphia`, lat: 39.9524, lon: -75.1636 }]
  }))
  await phone.tap('Search')
  await phone.tap('City Hall, Philadelphia')
  await phone.see('Read as 39.952400° N, 75.163600° W')
})

it('takes the pin from the map on Confirm, and not on Cancel', async () => {
  const { phone } = await addingSite({ Latitude: '39.95, -75.16' })
  for (const [button, latitude] of [
    ['Cancel', '39.950000'],
    ['Confirm', '39.951000']
  ]) {
    await phone.tap('Place on map')
    await act(async () => screen.getByTestId('map').props.onPinMove({ lat: 39.951, lon: -75.16 }))
    await phone.see('Moved 111 m')
    await phone.tap(button)
    expect(await phone.box('Latitude')).toHaveDisplayValue(latitude)
    expect(await phone.box('Name')).toHaveDisplayValue('Harbor Roof')
  }
})

it('says what deleting will do, and lists a site with shots as inactive', async () => {
  const { admin, site, phone } = await launchAtSite()
  await admin.save('shots', shotAt(site))
  await phone.open('Station', 'Sites', 'North Ridge', 'Delete')
  await phone.see(/If it has shots, it turns inactive/)
  await phone.tap('Delete')
  await phone.see('Inactive')
})
