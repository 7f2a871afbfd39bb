import { withAddressReplaced } from '@mastline/core'

import { writeRecords } from './statements.js'
import { RECORD } from './tables.js'

/** Corrects or removes a recipient on every site, deleted ones too, as a queued shot can bring those back. */
export async function replaceOnSites(tx, member, address, replacement) {
  const sites = await tx.rows(
    `SELECT ${RECORD.sites} FROM sites WHERE station_id = $1 AND $2 = ANY (recipient_emails)`,
    [member.stationId, address]
  )
  const corrected = sites.map((site) => withAddressReplaced(site, address, replacement))
  await writeRecords(tx, member, 'sites', corrected)
}
