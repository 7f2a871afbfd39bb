import { launchApp, server } from '../../../test/jest/app.jsx'

it('makes a member admin, removes them, and offers a new passcode', async () => {
  const admin = await server.newStation()
  const crew = await server.newCrew(admin, await server.signIn('night@example.com'))
  const phone = await launchApp({ as: admin })
  await phone.open('Station', 'Members', 'night', 'Make admin')
  await phone.see('Admin · night@example.com')

  for (const button of ['night', 'Remove from station', 'Remove']) await phone.tap(button)
  await phone.see('night was removed')
  await phone.tap('Change passcode')
  await phone.fill({ 'New passcode': 'rooftop-42' })
  await phone.tap('Save')
  await phone.see('Passcode changed')
  expect(await crew.account.get('/stations')).toEqual({ items: [] })
})

it("takes the station off a removed member's phone", async () => {
  const { admin } = await server.stationWithSite()
  const crew = await server.newCrew(admin)
  const phone = await launchApp({ as: crew })
  await phone.see('89.8°')

  await admin.remove('memberships', { id: crew.station.membershipId })
  await phone.comeBackAfter(0)
  await phone.see("You're not in a station yet")
  expect(String(await phone.device.storage.getAllKeys())).not.toContain(admin.station.id)
})
