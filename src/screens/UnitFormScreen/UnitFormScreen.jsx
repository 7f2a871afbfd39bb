import { useTranslation } from 'react-i18next'

import { typedAs, unitSchema } from '@mastline/core'

import { useSettings } from '../../store/index.js'
import { heightEntry, readHeightEntry, TextField } from '../../ui/index.js'
import { PreferredHeightField } from '../components/PreferredHeightField.jsx'
import { RecordFormPage } from '../components/RecordFormPage.jsx'
import { useRecordForm } from '../components/useRecordForm.js'

const schema = unitSchema.extend({ mastHeightM: typedAs(readHeightEntry, unitSchema.shape.mastHeightM) })

export function UnitFormScreen({ route }) {
  const { t } = useTranslation()
  const { heightUnit } = useSettings()
  const form = useRecordForm({
    kind: 'units',
    recordId: route.params?.id,
    schema,
    valuesOf: (unit) => ({
      name: unit?.name ?? '',
      mastHeightM: heightEntry(unit?.mastHeightM ?? null, heightUnit),
      notes: unit?.notes ?? ''
    })
  })

  return (
    <RecordFormPage form={form}>
      <TextField control={form.control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <PreferredHeightField control={form.control} name="mastHeightM" />
      <TextField control={form.control} name="notes" label={t('fields.notes')} multiline />
    </RecordFormPage>
  )
}
