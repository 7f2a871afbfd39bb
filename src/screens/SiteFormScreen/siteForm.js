import { formatPhone, siteSchema, typedAs } from '@mastline/core'

import {
  emailListEntry,
  heightEntry,
  positionEntry,
  readEmails,
  readHeightEntry,
  readPositionEntry
} from '../../ui/index.js'

export const siteFormSchema = siteSchema
  .omit({ lat: true, lon: true })
  .extend({
    position: typedAs(readPositionEntry),
    antennaHeightM: typedAs(readHeightEntry, siteSchema.shape.antennaHeightM),
    recipientEmails: typedAs(readEmails, siteSchema.shape.recipientEmails)
  })
  .transform(({ position: { lat, lon }, ...site }) => ({ ...site, lat, lon }))

export const siteFormValues = (site, heightUnit) => ({
  name: site?.name ?? '',
  position: positionEntry(site),
  antennaHeightM: heightEntry(site?.antennaHeightM ?? null, heightUnit),
  operatorName: site?.operatorName ?? '',
  operatorPhone: site?.operatorPhone ? formatPhone(site.operatorPhone) : '',
  recipientEmails: emailListEntry(site?.recipientEmails ?? []),
  notes: site?.notes ?? '',
  active: site?.active ?? true
})
