import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { formatDeclination, parseDeclination, stationChangeSchema, typedAs } from '@mastline/core'

import { useStationSync } from '../../../store/index.js'
import { Button, Caption, TextField, VERBATIM } from '../../../ui/index.js'
import { FormDialog } from '../../components/FormDialog.jsx'
import { useSubmittedForm } from '../../components/useSubmittedForm.js'

const FIELD = 'magneticDeclinationDeg'
const schema = z.object({ [FIELD]: typedAs(parseDeclination, stationChangeSchema.shape[FIELD]) })

export function DeclinationDialog({ storedDeg, modelDeg, onClose }) {
  const { t } = useTranslation()
  const { changeStation } = useStationSync()
  const form = useSubmittedForm({
    schema,
    defaultValues: { [FIELD]: storedDeg === null ? '' : formatDeclination(storedDeg) },
    onSubmit: (changes) => changeStation(changes).then(onClose)
  })

  function adoptModel() {
    form.setValue(FIELD, formatDeclination(modelDeg))
    form.submit()
  }

  return (
    <FormDialog form={form} title={t('declination.title')} onClose={onClose}>
      <Caption>
        {modelDeg === null ? t('declination.noModel') : t('declination.model', { model: formatDeclination(modelDeg) })}
      </Caption>
      {modelDeg !== null && (
        <Button
          kind="tonal"
          label={t('declination.set', { value: formatDeclination(modelDeg) })}
          onPress={adoptModel}
        />
      )}
      <TextField
        {...VERBATIM}
        control={form.control}
        name={FIELD}
        label={t('declination.label')}
        hint={t('declination.hint')}
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  )
}
