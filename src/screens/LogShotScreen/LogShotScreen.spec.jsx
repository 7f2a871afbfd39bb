import { launchAtSite } from '../../../test/jest/app.jsx'

it('acceptance 9: blocks a failure with no reason', async () => {
  const { admin, phone } = await launchAtSite()
  await phone.tap('Log shot')
  await phone.tap('Failed', 'radio')
  await phone.tap('Save')
  await phone.see('Choose a reason')
  expect(await admin.list('shots')).toEqual([])
})

it('logs a success in three taps, and the shot keeps its figures when the site moves', async () => {
  const { admin, site, phone } = await launchAtSite()
  await phone.tap('Log shot')
  await phone.tap('Success', 'radio')
  await phone.tap('Save')
  await phone.see('Shot logged')

  await admin.save('sites', { ...site, lat: 40.1 })
  await phone.comeBackAfter(0)
  await phone.see('75.2°')
  await phone.open('Log', 'North Ridge')
  for (const fact of ['89.8° true', '42.6 km', '40.000000, -75.500000', '± 5 m', 'Synced']) await phone.see(fact)
})

it('does not confirm a shot that the phone could not store', async () => {
  const { phone } = await launchAtSite()
  await phone.tap('Log shot')
  await phone.tap('Success', 'radio')
  await phone.fill({ Note: 'Gate C' })
  phone.device.storage.isFull = true
  await phone.tap('Save')

  await phone.see('The disk is full')
  expect(await phone.box('Note')).toHaveDisplayValue('Gate C')
})
