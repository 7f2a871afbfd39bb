import { launchAtSite, server } from '../../../test/jest/app.jsx'

async function writingMessage(conditions) {
  const { phone } = await launchAtSite({ site: { recipientEmails: ['desk@example.com'] }, conditions })
  await phone.tap('Notify team')
  return phone
}

it('acceptance 6: sends what the preview showed, with the coordinates and the reciprocal', async () => {
  const phone = await writingMessage()
  await phone.fill({ 'Note (optional)': 'Live at six.' })
  const previewed = (await phone.see(/^Site: North Ridge/))[0].props.children
  await phone.tap('Send')
  await phone.see('Message sent')

  await phone.tap('Outbox')
  await phone.see(/^Sent · /)
  expect(server.mail.mails).toMatchObject([{ to: ['desk@example.com'], text: previewed }])
  expect(previewed).toMatch(/269\.8° true[^]*40\.000000, -75\.500000[^]*Live at six\./)
})

it('acceptance 7: queues in airplane mode, and sends when the network returns', async () => {
  const phone = await writingMessage({ isAirplaneMode: true })
  await phone.tap('Send')
  await phone.tap('Outbox: Offline · 1 waiting')
  await phone.see(/^Queued · /)

  await phone.set({ isAirplaneMode: false })
  await phone.see(/^Sent · /)
  expect(server.mail.mails).toHaveLength(1)
})

it('needs a recipient, and a note of at most 280 characters', async () => {
  const phone = await writingMessage()
  await phone.tap('Remove desk@example.com')
  await phone.fill({ 'Note (optional)': 'x'.repeat(281) })
  await phone.tap('Send')
  await phone.see('Add at least one recipient')
  await phone.see('Use at most 280 characters')
})

it('names a recipient that the mail server refused', async () => {
  server.mail.refusedAddresses.add('gone@example.com')
  const phone = await writingMessage()
  await phone.fill({ 'Add addresses': 'gone@example.com' })
  await phone.tap('Send')
  await phone.see('The mail server refused gone@example.com.')
})

it('shows a failed message with its error and Retry', async () => {
  server.mail.refusedAddresses.add('desk@example.com')
  const phone = await writingMessage()
  await phone.tap('Send')
  await phone.tap('Outbox: 1 failed')
  await phone.see('The mail server refused every recipient.')

  server.mail.refusedAddresses.clear()
  await phone.tap('Retry')
  await phone.see(/^Sent · /)
})

it('does not send a waiting message that was discarded', async () => {
  const phone = await writingMessage({ isAirplaneMode: true })
  for (const button of ['Send', /^Outbox/, 'Discard', 'Discard']) await phone.tap(button)
  await phone.set({ isAirplaneMode: false })
  await phone.wait(60_000)
  await phone.see('Nothing is waiting')
  expect(server.mail.mails).toEqual([])
})
