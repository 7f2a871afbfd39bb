/** Each kind's exported fields with their headers, which the importer reads back without a question. */
export const EXPORT_HEADERS = {
  sites: {
    name: 'Name',
    lat: 'Latitude',
    lon: 'Longitude',
    antennaHeightM: 'Antenna height (m)',
    operatorName: 'Operator',
    operatorPhone: 'Phone',
    recipientEmails: 'Recipients',
    notes: 'Notes',
    active: 'Active',
    id: 'Mastline ID'
  },
  units: { name: 'Name', mastHeightM: 'Mast height (m)', notes: 'Notes', id: 'Mastline ID' },
  recipients: { email: 'Email', label: 'Label', isDefault: 'Default', id: 'Mastline ID' }
}

export function asText(value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No'
  return Array.isArray(value) ? value.join('; ') : String(value ?? '')
}
