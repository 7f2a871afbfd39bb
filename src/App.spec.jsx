import { launchAtSite } from '../test/jest/app.jsx'

it('shows a crash with its cause, and starts again with its data', async () => {
  const { phone } = await launchAtSite()
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(phone.device.storage, 'getMany').mockRejectedValueOnce(new Error('Storage is busy'))
  await phone.relaunch()
  await phone.see(/Storage is busy/)

  await phone.tap('Start again')
  await phone.see('89.8°')
})
