import { newEmail, shotAt } from '../../support/scenario.js'

const longest = (name) => name.padEnd(60, ' and the Western Approaches to the Harbor').replace(/ $/, 's')

export const LONG_SITE = longest('North Ridge')
export const LONG_UNIT = longest('Live 1')

/** A station with names of the greatest length, and something in every list. */
export async function buildCrowdedStation(server) {
  const recipients = [{ email: 'overnight.receive.desk.supervisor@engineering.example.com', label: longest('Desk') }]
  const admin = await server.newStation({ name: longest('Metro 4'), recipients })
  const crew = await server.newCrew(admin, await server.signIn(newEmail()))
  await crew.account.patch('/me', { displayName: longest('Day crew') })
  await admin.send('PATCH', '', { magneticDeclinationDeg: -11.8 })
  const site = await admin.save('sites', {
    name: LONG_SITE,
    lat: 40,
    lon: -75,
    antennaHeightM: 310,
    operatorName: longest('Desk'),
    operatorPhone: '+12155550142'
  })
  await admin.save('sites', { name: 'Capitol Tower', lat: 40.2206, lon: -74.7699 })
  await admin.save('sites', { name: 'Old Mill', lat: 39.7459, lon: -74.5466, active: false })
  const unit = await admin.save('units', { name: LONG_UNIT, mastHeightM: 12.8, notes: longest('Four-wheel drive') })
  await admin.save(
    'shots',
    shotAt(site, { unitId: unit.id, quality: 4, channel: 'A3', note: longest('Park by gate C') })
  )
  await crew.save('shots', shotAt(site, { lat: 40.2, outcome: 'failed', failureReason: 'blocked_path' }))
  return admin
}
