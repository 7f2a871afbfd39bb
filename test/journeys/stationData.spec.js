import assert from 'node:assert/strict'

import { aimFigures, distanceBetween, formatBearing, formatPosition } from '@mastline/core'

import { joinOn, openList, startJourneys } from '../support/journeys.js'
import { NORTH_RIDGE, PASSCODE } from '../support/scenario.js'

const { server, journey } = await startJourneys()

async function newcomerAtJoin(openPhone) {
  const phone = await openPhone({ as: { account: await server.signIn() } })
  await phone.tap('Join station')
  return phone
}

async function seeLists(phone, namesByList) {
  for (const [list, names] of Object.entries(namesByList)) {
    await openList(phone, list)
    for (const name of names) await phone.see(name)
    await phone.back()
  }
}

async function addEach(phone, list, addLabel, records) {
  await openList(phone, list)
  await phone.tap(addLabel)
  for (const record of records) {
    await phone.fill(record)
    await phone.tap('Save and add another')
    await phone.see(`Saved ${record.Name}`)
  }
  await phone.back()
  await phone.see(addLabel)
  await phone.back()
}

const codeShownOn = (phone) => phone.text(/^\w{4}-\w{4}$/).textContent()

journey('acceptance 4: five wrong passcodes lock the sixth try out for 15 minutes', async (openPhone) => {
  const adminPhone = await openPhone({ as: await server.newStation() })
  await adminPhone.openTab('Station')
  const code = await codeShownOn(adminPhone)

  const phone = await newcomerAtJoin(openPhone)
  for (let tries = 0; tries < 5; tries++) {
    await joinOn(phone, code, `wrong-${tries}`)
    await phone.see('The station code or passcode is wrong.')
  }
  await joinOn(phone, code, PASSCODE)
  await phone.see('Too many wrong tries. You are locked out of this station for 15 minutes.')
})

journey('acceptance 5: a second account sees the sites and units that the admin made', async (openPhone) => {
  const adminPhone = await openPhone({ as: await server.newStation() })
  await addEach(adminPhone, 'Sites', 'Add site', [{ Name: 'North Ridge', Latitude: '40, -75' }])
  await addEach(adminPhone, 'Units', 'Add unit', [{ Name: 'Live 1', 'Mast height': '12,8' }])

  const phone = await newcomerAtJoin(openPhone)
  await joinOn(phone, (await codeShownOn(adminPhone)).toLowerCase(), PASSCODE)
  await phone.see('89.8°')
  await seeLists(phone, { Sites: ['40.000000, -75.000000'], Units: ['Live 1', 'Mast 12.8 m'] })
  assert.equal(await phone.control('Members').count(), 0)
})

journey('acceptance 11: dragging the pin moves the site, and Aim follows', async (openPhone) => {
  const { admin } = await server.stationWithSite()
  const truck = { lat: 40, lon: -75.02 }
  const phone = await openPhone({ as: admin, conditions: truck })
  await phone.see('90.0°')
  await openList(phone, 'Sites')
  await phone.tap('North Ridge')
  await phone.tap('Place on map')

  await phone.drawnOnMap('site-pins')
  await phone.page.getByTestId('map-pin').hover()
  await phone.page.mouse.down()
  await phone.page.mouse.move(150, 160, { steps: 8 })
  await phone.page.mouse.up()
  await phone.see(/^Moved \d+ m$/)
  const shown = await phone.text(/^40\.\d{6}, -75\.\d{6}$/).textContent()
  await phone.tap('Confirm')
  await phone.tap('Save')
  await phone.see('Add site')

  const [moved] = await admin.list('sites')
  assert.equal(formatPosition(moved), shown)
  assert.ok(moved.lat > 40 && moved.lon < -75 && distanceBetween(NORTH_RIDGE, moved) > 100)
  await phone.back()
  await phone.openTab('Aim')
  await phone.see(formatBearing(aimFigures(truck, moved).bearingTrueDeg))
  await phone.seeNo('90.0°')
})

journey('a station built by hand reaches a crew phone whole, and stays there offline', async (openPhone) => {
  const adminPhone = await openPhone({ as: await server.newStation() })
  await addEach(adminPhone, 'Sites', 'Add site', [
    { Name: 'North Ridge', Latitude: `40°02'30"N`, Longitude: `75°14'10"W`, 'Antenna height': '1000 ft' },
    { Name: 'Harbor Roof', Latitude: 'geo:39.9526,-75.1652', 'Operator phone': '+1 215 555 0177' },
    { Name: 'South Relay', Latitude: '39,7459', Longitude: '-75,5466' }
  ])
  await addEach(adminPhone, 'Units', 'Add unit', [{ Name: 'Live 1' }, { Name: 'Live 2' }, { Name: 'Storm 3' }])
  await openList(adminPhone, 'Recipients')
  await adminPhone.tap('Add recipients')
  const desks = ['Receive', 'Assignment', 'Night', 'Weather', 'Sports', 'Control']
  await adminPhone.fill({ 'Add addresses': desks.map((desk) => `${desk} <${desk}@example.com>`).join('; ') })
  await adminPhone.tap('Add')
  await adminPhone.see('Added 6 recipients.')
  await adminPhone.back()
  await adminPhone.tap('Passcode')
  await adminPhone.fill({ 'New passcode': 'rooftop-42' })
  await adminPhone.tap('Save')
  await adminPhone.see('Passcode changed')

  const phone = await newcomerAtJoin(openPhone)
  await joinOn(phone, await codeShownOn(adminPhone), PASSCODE)
  await phone.see('The station code or passcode is wrong.')
  await joinOn(phone, await codeShownOn(adminPhone), 'rooftop-42')
  await phone.see('Distance')
  await phone.set({ isAirplaneMode: true })
  await phone.relaunch()
  await seeLists(phone, {
    Sites: ['40.041667, -75.236111 · 304.8 m', '39.952600, -75.165200', '39.745900, -75.546600'],
    Units: ['Live 1', 'Live 2', 'Storm 3'],
    Recipients: desks
  })

  for (const { context } of [adminPhone, phone]) {
    const stored = JSON.stringify(await context.storageState({ indexedDB: true }))
    assert.match(stored, /Harbor Roof/)
    assert.doesNotMatch(stored, /rooftop-42|skyline77|argon2/)
  }
})

journey('two members edit different fields of one site, and both changes survive', async (openPhone) => {
  const { admin } = await server.stationWithSite()
  const first = await openPhone({ as: admin })
  const second = await openPhone({ as: await server.newCrew(admin) })
  for (const phone of [first, second]) {
    await openList(phone, 'Sites')
    await phone.tap('North Ridge')
  }

  await first.fill({ Latitude: '40.01' })
  await first.tap('Save')
  await first.see('40.010000, -75.000000')
  await second.fill({ 'Operator phone': '+1 215 555 0142' })
  await second.tap('Save')

  await second.see(/updated by another member.*They changed: position\./)
  const [{ lat, operatorPhone }] = await admin.list('sites')
  assert.deepEqual({ lat, operatorPhone }, { lat: 40.01, operatorPhone: '+12155550142' })
})
