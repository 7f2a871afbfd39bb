import { buildCrowdedStation, LONG_SITE, LONG_UNIT } from './crowdedStation.js'
import { newEmail, PASSCODE } from '../../support/scenario.js'

// Each tour walks a phone through screens, and calls `look(name)` wherever there is something new to see.

const visitor =
  (phone, look) =>
  async (name, leaveBy = 'Back') => {
    await phone.tap(name)
    await look(name)
    if (leaveBy) await phone.tap(leaveBy)
  }

async function newcomer({ server, openPhone, look }) {
  const phone = await openPhone()
  const visit = visitor(phone, look)
  const email = newEmail()
  await phone.fill({ Email: email })
  await look('Sign In')
  await phone.tap('Send code')
  await phone.see('Check your mail')
  await look('Sign In, code')
  await phone.enterCode(server.mail.signInCodeFor(email))
  await phone.see("You're not in a station yet")
  await look('Station Picker')
  await visit('Join station')
  await phone.tap('Create station')
  await visit('Create station', null)
  await phone.fill({ 'Station name': 'Metro 4', Passcode: PASSCODE })
  await phone.tap('Create station')
  await phone.see('Add a receiver site')
  await look('Aim, empty')
  await visit('Outbox')
  for (const tab of ['Log', 'Map', 'Station']) {
    await phone.openTab(tab)
    await look(`${tab}, empty`)
  }
  for (const list of ['Sites', 'Units', 'Recipients']) await visit(list)
}

async function aiming({ server, openPhone, look }) {
  const admin = await buildCrowdedStation(server)
  const phone = await openPhone({ as: admin })
  const visit = visitor(phone, look)
  const under = async (conditions, text) => {
    await phone.set(conditions)
    await phone.see(text)
    await look(`Aim, ${text}`)
  }
  await under({}, '89.8°')
  await under({ magneticHeadingDeg: 102 }, 'On target')
  await under({ lon: -75.02, accuracyM: 120, isCompassPoor: true }, /^Poor GPS/)
  await under({ lon: -77.5, accuracyM: 5, isCompassPoor: false }, 'Exact from site')
  await under({ lon: -75 }, 'You are at the site')
  await under({ lon: -75.5, location: 'searching' }, 'Waiting for a GPS fix')
  await under({ location: 'off' }, 'Location is off')
  await under({ location: 'denied' }, 'Location needed to aim')
  await phone.tap('Type a position')
  await phone.fill({ Latitude: `40°06'00"N 75°24'00"W` })
  await look('Typed position')
  await phone.tap('Use position')
  await under({ location: 'on' }, 'Use GPS')
  await visit('Receiver site')
  await visit('Unit: None', null)
  await phone.tap(LONG_UNIT, 'radio')
  await phone.set({ isAirplaneMode: true })
  await visit('Notify team', 'Send')
  await phone.tap('Log shot')
  await phone.tap('Failed', 'radio')
  await visit('Save', null)
  await phone.tap('No signal', 'radio')
  await phone.tap('Save')
  await visit('Outbox')
  await phone.openTab('Log')
  await look('Log')
  await visit(LONG_SITE)
  await phone.openTab('Map')
  await phone.drawnOnMap('site-pins')
  await look('Map')
  await phone.tapOnMap('successful-shots')
  await look('Map, entry')
}

async function stationData({ server, openPhone, look }) {
  const phone = await openPhone({ as: await buildCrowdedStation(server) })
  const visit = visitor(phone, look)
  await phone.openTab('Station')
  await visit('Sites', null)
  await visit(LONG_SITE, null)
  await phone.tap('Find address')
  await phone.fill({ 'Address or place': 'Market Street' })
  await visit('Search', 'Cancel')
  await phone.tap('Place on map')
  await phone.drawnOnMap('site-pins')
  await visit('Satellite', 'Cancel')
  await phone.fill({ Longitude: '75' })
  await visit('Save', 'Keep editing')
  await visit('Back', 'Discard')
  await phone.back()
  await visit('Units', null)
  await visit('Add unit')
  await visit('Add many units')
  await phone.back()
  await visit('Recipients', null)
  await visit('Desk')
  await phone.back()
  await visit('Import', null)
  await visit('Import sites', null)
  await phone.fill({
    'Or paste cells': `Name\tLat\tLon\tHeight\n${LONG_SITE}\t40\t-75\t90\nEast\t40.1\t75.1\t60\nWest\t95\t-95\t30`
  })
  await phone.tap('Preview cells')
  await phone.drawnOnMap('site-pins')
  await look('Import, question')
  await phone.tap('Feet')
  await phone.control('Save 1 site').waitFor()
  await phone.text('East').scrollIntoViewIfNeeded()
  await look('Import, rows')
  await phone.tap('Save 1 site')
  await visit('Members', null)
  await visit('Day crew', 'Cancel')
  await visit('Change passcode', 'Cancel')
  await phone.back()
  await visit('Magnetic declination', 'Cancel')
  await look('Station')
  await visit('Settings', null)
  await visit('Theme', 'Cancel')
  for (const screen of ['Switch station', 'Passkeys', 'Licences']) await visit(screen)
}

export const TOURS = { newcomer, aiming, stationData }
