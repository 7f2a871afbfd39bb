import { launchAtSite } from '../../../test/jest/app.jsx'

it('names an unusable entry of a pasted list, and adds none until it is mended', async () => {
  const { admin, phone } = await launchAtSite()
  await phone.open('Station', 'Recipients', 'Add recipients')
  await phone.fill({ 'Add addresses': 'desk@example.com; roof@example' })
  await phone.tap('Add')
  await phone.see(/^“roof@example”: Enter an email address/)
  expect(await admin.list('recipients')).toEqual([])

  await phone.fill({ 'Add addresses': 'desk@example.com; roof@example.com' })
  await phone.tap('Add')
  await phone.see('Added 2 recipients.')
})

it('carries a corrected address to the next message', async () => {
  const { admin, phone } = await launchAtSite({ site: { recipientEmails: ['dsek@example.com'] } })
  await admin.save('recipients', { email: 'dsek@example.com', label: 'Receive desk' })
  await phone.comeBackAfter(0)
  await phone.open('Station', 'Recipients', 'Receive desk')
  await phone.fill({ Email: 'desk@example.com' })
  await phone.tap('Save')
  await phone.see('Add recipients')
  await phone.tap('Back')

  await phone.open('Aim', 'Notify team')
  await phone.see('desk@example.com')
})
