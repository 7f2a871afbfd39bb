import { screen } from '@testing-library/react-native'

import { declinationAt, formatDeclination } from '@mastline/core'

import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'
import { NORTH_RIDGE, TRUCK_FIX } from '../../../test/support/scenario.js'

const facing = (trueDeg) => ({ magneticHeadingDeg: trueDeg - declinationAt(TRUCK_FIX, new Date()) })
const modelValue = formatDeclination(declinationAt(NORTH_RIDGE, new Date()))

it('reads each figure as a sentence, magnetic ones once there is a declination', async () => {
  const { admin, phone } = await launchAtSite()
  await phone.hear('Aim the truck at 89.8 degrees true.')
  await phone.hear('Distance: 42.6 km. The site is 42.6 kilometres away. Switch units.')
  await phone.hear(/The fix is good to 5 metres/)

  await admin.send('PATCH', '', { magneticDeclinationDeg: -12 })
  await phone.comeBackAfter(0)
  await phone.hear('The site operator aims at 269.8 degrees true, 281.8 degrees magnetic.')
})

it('switches units when the distance is tapped, and remembers', async () => {
  const { phone } = await launchAtSite()
  await phone.tap('42.6 km')
  await phone.relaunch()
  await phone.see('26.5 mi')
  await phone.see('± 16 ft')
})

it('warns of accuracy worse than 50 m, and gives the margin that it causes', async () => {
  const { phone } = await launchAtSite({ conditions: { accuracyM: 50 } })
  await phone.see('± 50 m')
  await phone.seeNo(/^Poor GPS/)

  await phone.set({ accuracyM: 120, lon: -75.02 })
  await phone.see('Poor GPS accuracy: ± 120 m.')
  await phone.hear('Aim the truck at 90.0 degrees true, give or take 4 degrees.')
})

it('warns beyond 150 km and adds the exact bearing from the site', async () => {
  const { phone } = await launchAtSite({ conditions: { lon: -77.5 } })
  await phone.see(/unusually far for a microwave link/)
  await phone.hear('The exact bearing from the site is 270.8 degrees true.')
})

it('gives no bearing at the site', async () => {
  const { phone } = await launchAtSite({ conditions: { lon: -75.0001 } })
  await phone.see('You are at the site')
  await phone.seeNo(/^[\d.]+°$/)
})

it("offers an admin the model's declination with one tap, when none is set or it has drifted", async () => {
  const { admin, phone } = await launchAtSite()
  await phone.tap(`Use ${modelValue}`)
  await phone.see('magnetic')
  await phone.seeNo(`Use ${modelValue}`)

  await admin.send('PATCH', '', { magneticDeclinationDeg: 0 })
  await phone.comeBackAfter(0)
  await phone.see('Declination 0.0° is over 1° from the model’s.')
})

it('does not offer crew the declination', async () => {
  const { admin } = await server.stationWithSite()
  const phone = await launchApp({ as: await server.newCrew(admin) })
  await phone.see('89.8°')
  await phone.seeNo(/declination|magnetic/)
})

it('says which way to turn from a magnetic heading, though the station has no declination', async () => {
  const { phone } = await launchAtSite({ conditions: facing(112.8) })
  await phone.see('Turn 23° left')

  await phone.set(facing(89.84))
  await phone.wait(2000)
  await phone.see('On target')
  await phone.set({ isCompassPoor: true })
  await phone.see('Compass unsure. Step away from the truck.')
  await phone.seeNo('On target')
})

it('hides the arrow and keeps the numbers with no compass', async () => {
  const { phone } = await launchAtSite({ conditions: { hasCompass: false } })
  await phone.see('89.8°')
  expect(screen.queryByTestId('compass')).toBeNull()
})

it('keeps the screen awake only while Aim is in front', async () => {
  const { phone } = await launchAtSite()
  await phone.see('89.8°')
  expect(phone.conditions().isKeptAwake).toBe(true)
  await phone.tap('Settings')
  expect(phone.conditions().isKeptAwake).toBe(false)
})

it('shows the number on a device that cannot call', async () => {
  const { phone } = await launchAtSite({ site: { operatorPhone: '+12155550142' } })
  phone.device.dialer.call = () => Promise.reject(new Error('Unable to open URL'))
  await phone.tap('Call site')
  await phone.see('Dial +1 215 555 0142 from a phone.')
})
