import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { HEIGHT_UNITS, heightDigits, parseHeight } from '@mastline/core'

import { Segments } from './Segments.jsx'
import { TextBox } from './TextBox.jsx'

/** The field's value. `exactM` stands until the text is changed, so that rounding for display never edits a record. */
export const heightEntry = (exactM, unit) => ({ text: exactM === null ? '' : heightDigits(exactM, unit), unit, exactM })

export const readHeightEntry = ({ text, unit, exactM }) => exactM ?? parseHeight(text, unit)

export function HeightField({ control, name, label, onUnitChange }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const { text, unit, exactM } = field.value

  // A stored height is converted. Digits just typed stay, as the unit is often chosen after them.
  function changeUnit(chosen) {
    field.onChange(exactM === null ? { ...field.value, unit: chosen } : heightEntry(exactM, chosen))
    onUnitChange(chosen)
  }

  const units = HEIGHT_UNITS.map((value) => ({ value, label: value }))
  return (
    <TextBox
      ref={field.ref}
      label={label}
      inputMode="decimal"
      value={text}
      onChangeText={(typed) => field.onChange({ text: typed, unit, exactM: null })}
      error={fieldState.error?.message}
      end={<Segments label={t('inputs.heightUnit')} options={units} value={unit} onChoose={changeUnit} />}
    />
  )
}
