import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HEIGHT_UNITS } from '@mastline/core'

import { useStyles } from '../../../styles/index.js'
import { dotted, PickerRow } from '../../../ui/index.js'
import { columnName, withColumn } from '../columns.js'

/** How the file is read, all of which can be changed. */
export function ReadingRows({ preview: { sheets, sheet, columns, fields, countries }, options, onOptions }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const fieldOptions = [
    { value: null, label: t('imports.ignored') },
    ...fields.map((value) => ({ value, label: t(`fields.${value}`) }))
  ]

  const optionRow = (name, choices, value = options[name] ?? null) => (
    <PickerRow
      icon="tune"
      title={t(`imports.options.${name}`)}
      options={choices}
      value={value}
      onChoose={(chosen) => onOptions({ [name]: chosen })}
    />
  )
  const orAsWritten = (choices) => [{ value: null, label: t('imports.asWritten') }, ...choices]

  return (
    <View style={styles.drawer}>
      {sheets.length > 1 &&
        optionRow(
          'sheet',
          sheets.map((value) => ({ value, label: value })),
          sheet
        )}
      {columns.map((column) => (
        <PickerRow
          key={column.index}
          icon={column.field ? 'table-column' : 'minus'}
          title={dotted(columnName(column, t), column.sample)}
          options={fieldOptions}
          value={column.field}
          onChoose={(field) => onOptions({ columns: withColumn(options.columns, column.index, field) })}
        />
      ))}
      {options.heightUnit &&
        optionRow(
          'heightUnit',
          HEIGHT_UNITS.map((value) => ({ value, label: t(`heightUnits.${value}`) }))
        )}
      {countries && optionRow('phoneCountry', orAsWritten(countries))}
    </View>
  )
}

const makeStyles = ({ colors }) => ({ drawer: { backgroundColor: colors.surfaceVariant } })
