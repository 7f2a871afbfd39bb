import { launchAtSite } from '../../../test/jest/app.jsx'

const MINUTE_MS = 60_000

async function typePosition(phone, text) {
  await phone.tap(/Type a position/)
  await phone.fill({ Longitude: text })
  await phone.tap('Use position')
}

it.each([
  ['searching', 'Waiting for a GPS fix'],
  ['off', 'Location is off'],
  ['denied', 'Location needed to aim'],
  ['approximate', 'Precise location needed to aim']
])('shows no figures while location is %s, and recovers on return', async (location, title) => {
  const { phone } = await launchAtSite({ conditions: { location } })
  await phone.see(title)
  await phone.see('Type a position')
  expect(await phone.control('Notify team')).toBeDisabled()
  expect(await phone.control('Log shot')).toBeDisabled()

  await phone.set({ isInFront: false })
  await phone.set({ location: 'on' })
  await phone.set({ isInFront: true })
  await phone.see('89.8°')
})

it('calls a fix stale after 60 s without another, but not a parked truck', async () => {
  const { phone } = await launchAtSite()
  await phone.see('89.8°')
  await phone.wait(2 * MINUTE_MS)
  await phone.set({ isFixFrozen: true })
  await phone.wait(MINUTE_MS)
  await phone.seeNo(/stale/)

  await phone.wait(1000)
  await phone.see('Position is stale: last fix 1 minute ago.')
  await phone.tap('Notify team')
  await phone.see(/\(stale position\)$/)
})

it('fills both boxes from a pasted pair, and echoes what it read', async () => {
  const { phone } = await launchAtSite()
  await phone.tap(/Type a position/)
  await phone.fill({ Longitude: '40°06′00″N 75°24′00″W' })
  await phone.see('Read as 40.100000° N, 75.400000° W')
  expect(await phone.box('Latitude')).toHaveDisplayValue('40.100000')
})

it('refuses a swapped pair, and offers to swap it', async () => {
  const { phone } = await launchAtSite()
  await typePosition(phone, '-118.06, 34.22')
  await phone.tap('Swap')
  await phone.see('Read as 34.220000° N, 118.060000° W')
})

it('labels a typed position with its age, and offers GPS when that disagrees', async () => {
  const { phone } = await launchAtSite()
  await typePosition(phone, '39.9, -75')
  await phone.hear('Aim the truck at 0.0 degrees true.')
  await phone.wait(5 * MINUTE_MS)
  await phone.hear(/^Typed position: 5 minutes ago/)

  await phone.see(/^GPS puts you 44\.\d km from the typed position/)
  await phone.tap('Use GPS')
  await phone.see('89.8°')
})

it('ends a typed position after 30 minutes in the background', async () => {
  const { phone } = await launchAtSite({ conditions: { location: 'denied' } })
  await typePosition(phone, '39.9, -75')
  await phone.comeBackAfter(29 * MINUTE_MS)
  await phone.see('Typed position')
  await phone.comeBackAfter(30 * MINUTE_MS)
  await phone.see('Location needed to aim')
})

it('restores neither a fix nor a typed position at launch', async () => {
  const { phone } = await launchAtSite()
  await typePosition(phone, '39.9, -75')
  await phone.see('Typed position')
  await phone.set({ location: 'searching' })
  await phone.relaunch()
  await phone.see('Waiting for a GPS fix')
})
