import { launchApp, server } from '../../../test/jest/app.jsx'
import { shotAt } from '../../../test/support/scenario.js'

const [ADMINS_SHOT, CREWS_SHOT] = ['Success', 'Failed: No signal']

async function logOf(role, conditions) {
  const { admin, site } = await server.stationWithSite()
  const crew = await server.newCrew(admin)
  const unit = await admin.save('units', { name: 'Live 1' })
  const relay = await admin.save('sites', { name: 'South Relay', lat: 39.7, lon: -75.5 })
  await admin.save('shots', shotAt(site, { unitId: unit.id }))
  await crew.save('shots', shotAt(relay, { outcome: 'failed', failureReason: 'no_signal' }))
  const phone = await launchApp({ as: { admin, crew }[role], conditions })
  await phone.open('Log')
  return { admin, phone }
}

it.each([
  ['Site', 'South Relay', CREWS_SHOT, ADMINS_SHOT],
  ['Unit', 'Live 1', ADMINS_SHOT, CREWS_SHOT],
  ['Outcome', 'Failed', CREWS_SHOT, ADMINS_SHOT]
])('filters by %s', async (filter, choice, shown, hidden) => {
  const { phone } = await logOf('crew')
  await phone.see(hidden)
  await phone.tap(`${filter}: All`)
  await phone.tap(choice, 'radio')
  await phone.see(shown)
  await phone.seeNo(hidden)
})

it('lets an author edit offline, and syncs the edit later', async () => {
  const { admin, phone } = await logOf('crew', { isAirplaneMode: true })
  await phone.tap(CREWS_SHOT)
  await phone.tap('Edit')
  await phone.fill({ Channel: 'A3' })
  await phone.tap('Save')
  await phone.see('Waiting to sync')

  await phone.set({ isAirplaneMode: false })
  await phone.see('Synced')
  expect((await admin.list('shots')).map(({ channel }) => channel)).toContain('A3')
})

it("offers crew nothing to do to another's shot", async () => {
  const { phone } = await logOf('crew')
  await phone.tap(ADMINS_SHOT)
  await phone.see('Logged by')
  await phone.seeNo(/^(Edit|Delete)$/)
})

it("lets an admin delete another's shot, offline too, but not edit it", async () => {
  const { admin, phone } = await logOf('admin', { isAirplaneMode: true })
  await phone.tap(CREWS_SHOT)
  await phone.seeNo('Edit')
  await phone.tap('Delete')
  await phone.tap('Delete')
  await phone.see(ADMINS_SHOT)
  await phone.seeNo(CREWS_SHOT)

  await phone.set({ isAirplaneMode: false })
  await phone.seeNo(/waiting/)
  expect(await admin.list('shots')).toMatchObject([{ outcome: 'success' }])
})
