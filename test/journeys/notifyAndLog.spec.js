import assert from 'node:assert/strict'

import { startJourneys } from '../support/journeys.js'
import { newEmail, shotAt } from '../support/scenario.js'
import { seedShots } from '../support/seedShots.js'

const { server, journey } = await startJourneys()

async function truckAtWork(openPhone) {
  const desk = newEmail('receive')
  const { admin } = await server.stationWithSite({ recipientEmails: [desk] })
  const phone = await openPhone({ as: admin })
  await phone.see('89.8°')
  return { admin, phone, mailAtDesk: () => server.mailsTo(desk) }
}

journey('acceptance 6: two taps mail the coordinates and the reciprocal', async (openPhone) => {
  const { phone, mailAtDesk } = await truckAtWork(openPhone)
  await phone.tap('Notify team')
  await phone.tap('Send')

  await phone.tap('Outbox')
  await phone.see(/^Sent · /)
  const [mail, ...others] = mailAtDesk()
  assert.match(mail.subject, /^Reciprocal 269\.8° true: North Ridge/)
  assert.match(mail.text, /Site aims \(reciprocal\): 269\.8° true/)
  assert.match(mail.text, /Truck position: 40\.000000, -75\.500000/)
  assert.deepEqual(others, [])
})

journey('acceptance 7: a message queued in airplane mode is sent when the network returns', async (openPhone) => {
  const { phone, mailAtDesk } = await truckAtWork(openPhone)
  await phone.set({ isAirplaneMode: true })
  await phone.tap('Notify team')
  await phone.tap('Send')
  await phone.see('Offline · 1 waiting')
  await phone.relaunch()
  await phone.tap('Outbox')
  await phone.see(/^Queued · /)
  assert.equal(mailAtDesk().length, 0)

  await phone.set({ isAirplaneMode: false })
  await phone.see(/^Sent · /)
  assert.equal(mailAtDesk().length, 1)
})

journey('acceptance 9: a failed shot with no reason is blocked', async (openPhone) => {
  const { admin, phone } = await truckAtWork(openPhone)
  await phone.tap('Log shot')
  await phone.tap('Failed', 'radio')
  await phone.tap('Save')

  await phone.see('Choose a reason')
  assert.deepEqual(await admin.list('shots'), [])
})

journey(
  'acceptance 10: the map shows a green dot, a red dot and the pin, and a dot opens its entry',
  async (openPhone) => {
    const { phone } = await truckAtWork(openPhone)
    await phone.tap('Log shot')
    await phone.tap('Success', 'radio')
    await phone.tap('Save')
    await phone.set({ lat: 40.2 })
    await phone.tap('Log shot')
    await phone.tap('Failed', 'radio')
    await phone.tap('Blocked path', 'radio')
    await phone.tap('Save')

    await phone.openTab('Map')
    const drawn = async (layer, property) => (await phone.drawnOnMap(layer)).map((feature) => feature[property])
    assert.deepEqual(await drawn('successful-shots', 'circle-color'), ['#1B9E4B'])
    assert.deepEqual(await drawn('failed-shots', 'circle-stroke-color'), ['#E0322A'])
    assert.deepEqual(await drawn('site-pins', 'name'), ['North Ridge'])

    await phone.tapOnMap('failed-shots')
    await phone.see('Failed: Blocked path')
    await phone.see('40.200000, -75.500000')
    assert.notDeepEqual(await phone.drawnOnMap('path-line'), [])
    await phone.tapOnMap('successful-shots')
    await phone.see('Success')
    await phone.see('40.000000, -75.500000')
  }
)

journey('many shots at one place draw as a cluster', async (openPhone) => {
  const { admin, site } = await server.stationWithSite()
  for (let index = 0; index < 40; index++) await admin.save('shots', shotAt(site, { lat: 40 + index / 10_000 }))
  const phone = await openPhone({ as: admin })

  await phone.openTab('Map')
  assert.deepEqual(
    (await phone.drawnOnMap('shot-clusters')).map((cluster) => cluster.point_count),
    [40]
  )
})

journey('a long log scrolls down to its oldest shot', async (openPhone) => {
  const { admin } = await server.stationWithSite()
  await seedShots(server.db, admin.station.id, 900)
  const oldSite = await admin.save('sites', { name: 'Old Roof', lat: 41, lon: -75 })
  await admin.save('shots', shotAt(oldSite, { takenAt: '2001-01-01T12:00:00.000Z' }))
  const phone = await openPhone({ as: admin })
  await phone.openTab('Log')
  await phone.text(/ of 5$/).hover()

  for (let flicks = 0; flicks < 50 && !(await phone.text('Old Roof').isVisible()); flicks++) {
    await phone.page.mouse.wheel(0, 100_000)
    await phone.page.waitForTimeout(200)
  }
  await phone.see('Jan 1, 2001, 07:00')
})
