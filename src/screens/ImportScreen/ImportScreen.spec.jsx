import { launchAtSite, server } from '../../../test/jest/app.jsx'
import { refusal } from '../../../test/msw/routing.js'

const PREVIEW = 'POST /stations/:stationId/imports/preview'

const newUnit = (line, name) => ({
  line,
  action: 'add',
  label: name,
  ticked: true,
  record: { id: crypto.randomUUID(), name, mastHeightM: null },
  changes: [],
  problems: []
})

async function importingUnits(size = 100) {
  const { admin, phone } = await launchAtSite()
  phone.device.files.pick.mockResolvedValue({ name: 'units.csv', size, read: async () => new Uint8Array(size) })
  await phone.open('Station', 'Units', 'Import units', 'Choose a file')
  return { admin, phone }
}

it('saves only the ticked rows, and can be tried again after a failure', async () => {
  server.answer(PREVIEW, () => ({ columns: [], questions: [], rows: [newUnit(1, 'Live 1'), newUnit(2, 'Live 2')] }))
  const { admin, phone } = await importingUnits()
  await phone.tap('Live 1', 'checkbox')
  await phone.set({ isAirplaneMode: true })
  await phone.tap('Save 1 unit')
  await phone.see(/out of reach/)

  await phone.set({ isAirplaneMode: false })
  await phone.tap('Save 1 unit')
  await phone.see('Saved 1 unit')
  expect(await admin.list('units')).toMatchObject([{ name: 'Live 2' }])
})

it("shows the server's reason for refusing a file", async () => {
  server.answer(PREVIEW, () => {
    throw refusal('unreadable_file', { message: 'The file is empty.' })
  })
  const { phone } = await importingUnits()
  await phone.see('The file is empty.')
})

it('refuses a file over 5 MB without sending it', async () => {
  const { phone } = await importingUnits(6_000_000)
  await phone.see(/^The file is over 5 MB/)
})
