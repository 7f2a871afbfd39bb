import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'

import { startJourneys } from '../support/journeys.js'
import { times } from '../support/scenario.js'

const { server, journey } = await startJourneys()

const csv = (header, count, rowOf) => [header, ...times(count, (index) => rowOf(index + 1))].join('\r\n')

const LISTS = {
  sites: csv(
    'Site,Lat,Long,Height,Phone',
    12,
    (n) => `Tower ${n},${40 + n / 100},-75.2,${n * 50},(215) 555-01${10 + n}`
  ),
  units: csv('Truck,Mast (ft)', 8, (n) => `Live ${n},42`),
  recipients: csv('Name,E-mail', 30, (n) => `Desk ${n},desk${n}@example.com`)
}

async function chooseFile(phone, tap, content) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), tap('Choose a file')])
  await chooser.setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) })
}

journey('a new station has 12 sites, 8 units and 30 recipients within 15 taps', async (openPhone) => {
  const admin = await server.newStation()
  const phone = await openPhone({ as: admin })
  let taps = 0
  const tap = (...control) => phone.tap(...control).then(() => taps++)

  await tap('Import sites')
  await chooseFile(phone, tap, LISTS.sites)
  await tap('Feet')
  await tap('United States')
  await tap('Save 12 sites')
  await tap('Station', 'tab')
  for (const [kind, count] of [
    ['units', 8],
    ['recipients', 30]
  ]) {
    await tap(/^Import From a spreadsheet/)
    await tap(`Import ${kind}`)
    await chooseFile(phone, tap, LISTS[kind])
    await tap(`Save ${count} ${kind}`)
    await phone.see(`Saved ${count} ${kind}`)
    assert.equal((await admin.list(kind)).length, count)
  }

  const sites = await admin.list('sites')
  const { antennaHeightM, operatorPhone } = sites.find(({ name }) => name === 'Tower 2')
  assert.deepEqual([sites.length, antennaHeightM, operatorPhone], [12, 30.48, '+12155550112'])
  assert.ok(taps <= 15, `${taps} taps`)
})

journey('a file that lost its minus signs is fixed with one tap', async (openPhone) => {
  const admin = await server.newStation()
  const phone = await openPhone({ as: admin })
  await phone.tap('Import sites')
  await chooseFile(
    phone,
    phone.tap,
    csv('Name,Lat,Lon', 3, (n) => `Tower ${n},40.${n},75.${n}`)
  )
  await phone.tap('Fix all')
  await phone.see('40.100000, -75.100000')
  await phone.tap('Save 3 sites')

  await phone.see('Saved 3 sites')
  assert.deepEqual((await admin.list('sites')).map(({ lon }) => lon).sort(), [-75.1, -75.2, -75.3])
})

journey('an export reaches the share sheet, and importing it changes nothing', async (openPhone) => {
  const { admin } = await server.stationWithSite({ name: '=1+1', operatorPhone: '+12155550142' })
  const phone = await openPhone({ as: admin })
  await phone.openTab('Station')
  await phone.tap('Export')
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Sites as CSV')])

  await phone.tap('Import')
  await phone.tap('Import sites')
  await chooseFile(phone, phone.tap, await readFile(await download.path()))
  await phone.see('1 the same')
  await phone.see('=1+1')
})
