import { launchAtSite } from '../../../test/jest/app.jsx'

it('adds one unit, pastes many without repeating it, and deletes one', async () => {
  const { admin, phone } = await launchAtSite()
  await phone.open('Station', 'Units')
  await phone.see('No units yet')
  await phone.tap('Add unit')
  await phone.fill({ Name: 'Live 1', 'Mast height': '42 ft' })
  await phone.tap('Save')
  await phone.see('Mast 12.8 m')

  await phone.tap('Add many units')
  await phone.fill({ 'Unit names': '• live 1\r\n• Live 2\n\n• Storm 3' })
  await phone.tap('Add')
  await phone.see('Added 2 units. 1 was already there.')

  await phone.tap('Live 2')
  await phone.tap('Delete')
  await phone.see(/Its shots stay, with no unit/)
  await phone.tap('Delete')
  await phone.see('Storm 3')
  expect((await admin.list('units')).map(({ name }) => name)).toEqual(['Live 1', 'Storm 3'])
})
