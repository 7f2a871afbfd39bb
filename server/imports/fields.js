export const AXES = ['lat', 'lon']

/** The columns that a latitude or a longitude may be split into. */
export const partsOf = (axis) => ['Degrees', 'Minutes', 'Seconds', 'Direction'].map((part) => axis + part)

export const POSITION_FIELDS = ['position', ...AXES, ...AXES.flatMap(partsOf)]

/** What a column can hold, by kind. */
export const IMPORT_FIELDS = {
  sites: [
    'name',
    ...POSITION_FIELDS,
    'antennaHeight',
    'heightUnit',
    'operatorName',
    'operatorPhone',
    'recipientEmails',
    'notes',
    'active',
    'datum',
    'id'
  ],
  units: ['name', 'mastHeight', 'heightUnit', 'notes', 'id'],
  recipients: ['email', 'label', 'isDefault', 'id']
}

/** The field that people know a record by. */
export const KEY_FIELD = { sites: 'name', units: 'name', recipients: 'email' }
