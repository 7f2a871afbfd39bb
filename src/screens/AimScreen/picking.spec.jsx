import { screen } from '@testing-library/react-native'

import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'

async function stationWithChoices() {
  const { admin, site } = await server.stationWithSite()
  await admin.save('sites', { name: 'Zénith Roof', lat: 40.1, lon: -75.5 })
  await admin.save('sites', { name: 'Old Mill', lat: 40.01, lon: -75.5, active: false })
  for (const name of ['Live 1', 'Live 2']) await admin.save('units', { name })
  return { admin, site, phone: await launchApp({ as: admin }) }
}

it('lists active sites nearest first, searches them, and remembers the pick', async () => {
  const { phone } = await stationWithChoices()
  await phone.tap('Receiver site: Zénith Roof')
  const rows = await screen.findAllByRole('radio')
  expect(rows).toHaveLength(2)
  expect(rows[0]).toHaveTextContent(/Zénith Roof11\.1 km · 0\.0° true/)
  expect(rows[1]).toHaveTextContent(/North Ridge42\.6 km · 89\.8° true/)

  await phone.fill({ Search: 'RIDGE' })
  await phone.seeNo('Zénith Roof')
  await phone.tap('North Ridge', 'radio')
  await phone.relaunch()
  await phone.see('89.8°')
})

it("follows a colleague's move of the site, and says so", async () => {
  const { admin, site, phone } = await launchAtSite()
  await phone.see('89.8°')
  const crew = await server.newCrew(admin, await server.signIn('night@example.com'))
  await crew.save('sites', { ...site, lat: 40.1 })

  await phone.comeBackAfter(0)
  await phone.see('night moved this site by 11.1 km. The figures follow it.')
  await phone.see('75.2°')
})

it('shows no figures for a site that is deactivated or deleted, and never changes site by itself', async () => {
  const { admin, phone } = await stationWithChoices()
  await phone.see('11.1 km')
  const picked = (await admin.list('sites')).find(({ name }) => name === 'Zénith Roof')

  await admin.save('sites', { ...picked, active: false })
  await phone.comeBackAfter(0)
  await phone.see('Zénith Roof was made inactive')
  await admin.remove('sites', picked)
  await phone.comeBackAfter(0)
  await phone.see('Zénith Roof was deleted')
  await phone.seeNo(/°/)
})

it('starts each launch on the default unit, or else the last one used', async () => {
  const { phone } = await stationWithChoices()
  await phone.tap('Unit: None')
  await phone.tap('Live 1', 'radio')
  await phone.relaunch()
  await phone.hear('Unit: Live 1')

  await phone.tap('Settings')
  await phone.tap('Default unit')
  await phone.tap('Live 2', 'radio')
  await phone.tap('Back')
  await phone.tap('Unit: Live 2')
  await phone.tap('Live 1', 'radio')
  await phone.relaunch()
  await phone.hear('Unit: Live 2')
})
