import { randomUUID } from 'node:crypto'

import { aimFigures } from '@mastline/core'

import { signInByMail } from './apiCaller.js'

export const SAMPLE_LOGINS = { admin: 'engineer@example.com', crew: 'crew@example.com' }
export const SAMPLE_STATION = {
  id: '5a3b1e00-0000-4000-8000-000000000001',
  name: 'Channel 9 News',
  passcode: 'skyline77'
}

const RECIPIENTS = [
  { email: 'receive@example.com', label: 'Receive desk' },
  { email: 'assignment@example.com', label: 'Assignment desk' }
]

const SITES = [
  {
    name: 'North Ridge',
    lat: 40.041694,
    lon: -75.236139,
    antennaHeightM: 310,
    operatorName: 'Receive desk',
    operatorPhone: '+12155550142'
  },
  { name: 'Harbor Roof', lat: 39.9526, lon: -75.1652, antennaHeightM: 180, operatorPhone: '+12155550177' },
  { name: 'South Relay', lat: 39.7459, lon: -75.5466, antennaHeightM: 95, notes: 'Fixed horns, north and east only.' },
  { name: 'Capitol Tower', lat: 40.2206, lon: -74.7699, antennaHeightM: 120, operatorPhone: '+16095550119' }
]

const UNITS = [
  { name: 'Live 1', mastHeightM: 12.8 },
  { name: 'Live 2', mastHeightM: 17.7 },
  { name: 'Storm 3', mastHeightM: 9, notes: 'Four-wheel drive' }
]

// Site, position, and what came of it.
const SHOTS = [
  [0, 40.1215, -75.3399, { outcome: 'success', quality: 5, channel: 'A3' }],
  [1, 39.9061, -75.1665, { outcome: 'success', quality: 4, note: 'Park by gate C.' }],
  [0, 39.9607, -75.6055, { outcome: 'failed', failureReason: 'blocked_path', note: 'Courthouse in the way.' }],
  [2, 39.8496, -75.3557, { outcome: 'success', quality: 3, channel: 'A5' }],
  [3, 40.1551, -74.8288, { outcome: 'success', quality: 5 }],
  [1, 39.9268, -75.0246, { outcome: 'failed', failureReason: 'interference', channel: 'A3' }]
]

const HOURS_APART_MS = 7 * 3_600_000

/** Builds the sample station through the API, as its users would, unless it is there already. */
export async function ensureSampleStation(apiUrl, inbox) {
  const admin = await signInByMail(apiUrl, inbox, SAMPLE_LOGINS.admin)
  if ((await admin.get('/stations')).items.some(({ id }) => id === SAMPLE_STATION.id)) return

  const crew = await signInByMail(apiUrl, inbox, SAMPLE_LOGINS.crew)
  await admin.patch('/me', { displayName: 'Chief engineer' })
  await crew.patch('/me', { displayName: 'Day crew' })

  const path = `/stations/${SAMPLE_STATION.id}`
  const { joinCode } = await admin.post('/stations', { ...SAMPLE_STATION, recipients: RECIPIENTS })
  await admin.patch(path, { magneticDeclinationDeg: -11.8 })
  await crew.post('/stations/join', { code: joinCode, passcode: SAMPLE_STATION.passcode })

  const saveAll = (account, kind, records) =>
    Promise.all(records.map((record) => account.put(`${path}/${kind}/${randomUUID()}`, record)))
  const sites = await saveAll(admin, 'sites', SITES)
  const units = await saveAll(admin, 'units', UNITS)
  const shots = SHOTS.map(([site, lat, lon, report], index) => ({
    ...report,
    ...aimFigures({ lat, lon }, sites[site]),
    lat,
    lon,
    accuracyM: 6,
    siteId: sites[site].id,
    unitId: units[index % units.length].id,
    takenAt: new Date(Date.now() - (index + 1) * HOURS_APART_MS).toISOString()
  }))
  await saveAll(crew, 'shots', shots)
}
