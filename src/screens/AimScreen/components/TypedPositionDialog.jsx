import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { formatPosition, isTyped, typedAs } from '@mastline/core'

import { usePositionActions } from '../../../store/index.js'
import { Button, Caption, positionEntry, PositionField, readPositionEntry } from '../../../ui/index.js'
import { FormDialog } from '../../components/FormDialog.jsx'
import { useSubmittedForm } from '../../components/useSubmittedForm.js'

const schema = z.object({ typed: typedAs(readPositionEntry) })

export function TypedPositionDialog({ position, onClose }) {
  const { t } = useTranslation()
  const { setTyped } = usePositionActions()
  const wasTyped = position && isTyped(position)

  function finish(typed) {
    setTyped(typed)
    onClose()
  }

  const form = useSubmittedForm({
    schema,
    defaultValues: { typed: positionEntry(wasTyped ? position : null) },
    onSubmit: ({ typed: { lat, lon } }) => finish({ lat, lon })
  })

  return (
    <FormDialog form={form} title={t('position.dialogTitle')} submitLabel={t('position.useTyped')} onClose={onClose}>
      {position && !wasTyped && <Caption>{t('position.gpsNow', { position: formatPosition(position) })}</Caption>}
      <PositionField control={form.control} name="typed" onSubmitEditing={() => form.submit()} />
      {wasTyped && (
        <Button kind="outlined" icon="crosshairs-gps" label={t('position.useGps')} onPress={() => finish(null)} />
      )}
    </FormDialog>
  )
}
