import { act, screen } from '@testing-library/react-native'

import { launchApp, launchAtSite, server } from '../../../test/jest/app.jsx'
import { shotAt } from '../../../test/support/scenario.js'

const map = () => screen.getByTestId('map').props
const featuresOf = (sourceId) => map().sources.find(({ id }) => id === sourceId).data.features

it('acceptance 10: maps both shots and the site, and a tapped dot opens its entry and line', async () => {
  const { admin, site } = await server.stationWithSite()
  await admin.save('shots', shotAt(site))
  await admin.save('shots', shotAt(site, { lat: 40.2, outcome: 'failed', failureReason: 'blocked_path' }))
  const phone = await launchApp({ as: admin })
  await phone.open('Map')
  await phone.see('Satellite')

  expect(featuresOf('sites').map(({ geometry }) => geometry.coordinates)).toEqual([[-75, 40]])
  expect(
    featuresOf('shots')
      .map(({ properties }) => properties.outcome)
      .sort()
  ).toEqual(['failed', 'success'])
  expect(map().view.bounds.map((degrees) => degrees.toFixed(1))).toEqual(['-75.5', '40.0', '-75.0', '40.2'])

  await act(async () =>
    map().onPress({ features: featuresOf('shots').filter(({ properties }) => properties.outcome === 'failed') })
  )
  await phone.see('Failed: Blocked path')
  expect(featuresOf('path')[0].geometry.coordinates.flat()).toEqual([-75.5, 40.2, -75, 40])
})

it('says so when the build has no map token', async () => {
  const { phone } = await launchAtSite({ conditions: { hasMap: false } })
  await phone.open('Map')
  await phone.see('No map in this build')
})
