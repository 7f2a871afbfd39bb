/** For each kind: the SQL type of each field that members write, and the field that names the writer. */
export const TABLES = {
  sites: {
    author: 'updatedBy',
    types: {
      name: 'text',
      lat: 'float8',
      lon: 'float8',
      antennaHeightM: 'float8',
      operatorName: 'text',
      operatorPhone: 'text',
      recipientEmails: 'text[]',
      notes: 'text',
      active: 'boolean'
    }
  },
  units: { author: 'updatedBy', types: { name: 'text', mastHeightM: 'float8', notes: 'text' } },
  recipients: { author: 'updatedBy', types: { email: 'text', label: 'text', isDefault: 'boolean' } },
  shots: {
    author: 'userId',
    types: {
      siteId: 'uuid',
      unitId: 'uuid',
      lat: 'float8',
      lon: 'float8',
      accuracyM: 'float8',
      bearingTrueDeg: 'float8',
      distanceM: 'float8',
      outcome: 'text',
      failureReason: 'text',
      quality: 'smallint',
      channel: 'text',
      note: 'text',
      takenAt: 'timestamptz'
    }
  }
}

export const columnOf = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)

/** SQL for a field's value as the API writes it. */
export const valueOf = (field) =>
  field.endsWith('At')
    ? `to_char(${columnOf(field)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : columnOf(field)

/** A table with one value for each kind. */
export const forEachKind = (build) =>
  Object.fromEntries(Object.entries(TABLES).map(([kind, table]) => [kind, build(kind, table)]))

/** Select lists that give a record as the API writes it. */
export const RECORD = forEachKind((_kind, { author, types }) =>
  ['id', 'stationId', ...Object.keys(types), author, 'updatedAt']
    .map((field) => `${valueOf(field)} AS "${field}"`)
    .join(', ')
)
