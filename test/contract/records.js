import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'

import { shotsFromColumns, siteSchema } from '@mastline/core'

import { assertRefused } from '../support/answers.js'
import { NORTH_RIDGE, shotAt } from '../support/scenario.js'

export function recordsContract(api) {
  it('stamps a site, and a repeated request changes nothing', async () => {
    const { admin, site } = await api.stationWithSite()
    const { id, updatedAt, ...fields } = site
    assert.deepEqual(fields, {
      ...siteSchema.parse(NORTH_RIDGE),
      active: true,
      stationId: admin.station.id,
      updatedBy: admin.account.user.id
    })

    const edited = await admin.save('sites', { ...site, notes: 'Gate code at the desk' })
    assert.ok(edited.updatedAt > updatedAt)
    assert.deepEqual(await admin.save('sites', { ...NORTH_RIDGE, id }), edited)
    assert.deepEqual(await admin.list('sites'), [edited])
  })

  it('names each invalid field', async () => {
    const admin = await api.newStation()
    const request = admin.send('PUT', `/sites/${randomUUID()}`, { ...NORTH_RIDGE, lat: 91, operatorPhone: '5550142' })
    assert.deepEqual((await assertRefused(request, 400, 'invalid_input')).error.fields, {
      lat: 'Latitude must be between −90 and 90',
      operatorPhone: 'Enter a full number with country code'
    })
  })

  it('answers 409 with the newer record to a save from an older copy', async () => {
    const { admin, site } = await api.stationWithSite()
    const crew = await api.newCrew(admin)
    const newer = await crew.save('sites', { ...site, lat: 40.1 })

    const { record } = await assertRefused(
      admin.send('PUT', `/sites/${site.id}`, { ...site, name: 'Late' }),
      409,
      'conflict'
    )
    assert.deepEqual([record, ...(await admin.list('sites'))], [newer, newer])
    assert.equal(newer.updatedBy, crew.account.user.id)
  })

  it('makes a deleted site with shots inactive, and takes a deleted unit off its shots', async () => {
    const { admin, site } = await api.stationWithSite()
    const unit = await admin.save('units', { name: 'Live 1' })
    assert.equal((await admin.save('shots', shotAt(site, { unitId: unit.id }))).unitId, unit.id)
    await admin.remove('sites', site)
    await admin.remove('units', unit)

    assert.equal((await admin.list('sites'))[0].active, false)
    assert.deepEqual(await admin.list('units'), [])
    assert.equal((await admin.list('shots'))[0].unitId, null)
  })

  it('takes a queued shot whose site and unit have been deleted', async () => {
    const { admin, site } = await api.stationWithSite()
    const unit = await admin.save('units', { name: 'Live 1' })
    await admin.remove('sites', site)
    await admin.remove('units', unit)
    assert.deepEqual(await admin.list('sites'), [])

    assert.equal((await admin.save('shots', shotAt(site, { unitId: unit.id }))).unitId, null)
    assert.equal((await admin.list('sites'))[0].active, false)
  })

  it('lets only its author edit a shot, an admin delete it, and nobody bring it back', async () => {
    const { admin, site } = await api.stationWithSite()
    const [author, colleague] = [await api.newCrew(admin), await api.newCrew(admin)]
    const shot = await author.save('shots', shotAt(site))
    const path = `/shots/${shot.id}`

    await assertRefused(admin.send('PUT', path, { ...shot, note: 'Not mine' }), 403, 'forbidden')
    await assertRefused(colleague.send('DELETE', path), 403, 'forbidden')
    assert.equal((await author.save('shots', { ...shot, note: 'Mine' })).note, 'Mine')
    await admin.remove('shots', shot)
    await assertRefused(author.send('PUT', path, shotAt(site)), 410, 'record_deleted')
    assert.deepEqual(await admin.list('shots'), [])
  })

  it('honours a deletion that overtakes its shot', async () => {
    const { admin, site } = await api.stationWithSite()
    const id = randomUUID()
    await admin.remove('shots', { id })
    await assertRefused(admin.send('PUT', `/shots/${id}`, shotAt(site)), 410, 'record_deleted')
  })

  it('carries a corrected or removed recipient to every site', async () => {
    const { admin } = await api.stationWithSite({ recipientEmails: ['dsek@example.com', 'roof@example.com'] })
    const recipient = await admin.save('recipients', { email: 'dsek@example.com' })
    const onSite = async () => (await admin.list('sites'))[0].recipientEmails

    await admin.save('recipients', { ...recipient, email: 'desk@example.com' })
    assert.deepEqual(await onSite(), ['desk@example.com', 'roof@example.com'])
    await admin.remove('recipients', recipient)
    assert.deepEqual(await onSite(), ['roof@example.com'])
  })

  it('feeds only what changed after a cursor, deletions included', async () => {
    const { admin, site } = await api.stationWithSite()
    const unit = await admin.save('units', { name: 'Live 1' })
    const pages = await admin.changes()
    assert.deepEqual([pages[0].station.name, pages[0].sites.saved], ['Metro 4', [site]])
    const { cursor } = pages.at(-1)
    assert.deepEqual(await admin.changes(cursor), [{ cursor, more: false }])

    const { stationId, ...shot } = await admin.save('shots', shotAt(site))
    await admin.remove('units', unit)
    const [{ sites, units, shots }] = await admin.changes(cursor)
    assert.deepEqual(
      [sites, units, shotsFromColumns(shots.saved)],
      [undefined, { saved: [], deleted: [unit.id] }, [shot]]
    )
  })
}
