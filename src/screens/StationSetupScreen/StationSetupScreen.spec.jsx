import { formatJoinCode } from '@mastline/core'

import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'
import { PASSCODE } from '../../../test/support/scenario.js'

it('says what still needs attention', async () => {
  const { phone } = await launchAtSite()
  await phone.open('Station')
  for (const gap of ['1 site has no phone', '1 site has nobody to notify', /^Not set, so Aim/]) await phone.see(gap)
})

it('shares an invitation with the code and without the passcode', async () => {
  const { admin, phone } = await launchAtSite()
  await phone.open('Station', 'Invite the crew')
  const [[invitation]] = phone.device.files.shareText.mock.calls
  expect(invitation).toContain(formatJoinCode(admin.station.joinCode))
  expect(invitation).not.toContain(PASSCODE)
})

it('takes a declination only with its side', async () => {
  const { phone } = await launchAtSite()
  await phone.open('Station', 'Magnetic declination')
  await phone.fill({ Declination: '12' })
  await phone.tap('Save')
  await phone.see(/^Add E or W/)
  await phone.fill({ Declination: '12 w' })
  await phone.tap('Save')
  await phone.see('12.0° W')
  await phone.open('Aim')
  await phone.see('101.8°')
})

it('shows crew only what they may change, and lets them leave', async () => {
  const phone = await launchApp({ as: await server.newCrew(await server.newStation()) })
  await phone.open('Station')
  await phone.see('Sites')
  await phone.seeNo(/^(Members|Passcode|Station code|Station name|Magnetic declination)$/)

  await phone.tap('Leave station')
  await phone.tap('Leave station')
  await phone.see("You're not in a station yet")
})
