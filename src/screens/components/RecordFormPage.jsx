import { useTranslation } from 'react-i18next'

import { FormPage } from './FormPage.jsx'
import { formatMoment } from './times.js'
import { ADD_ANOTHER } from './useRecordForm.js'
import { useStationData } from '../../store/index.js'
import { Button, Caption } from '../../ui/index.js'

/** `form` is from useRecordForm. */
export function RecordFormPage({ form, children }) {
  const { t } = useTranslation()
  const { people } = useStationData()
  const { base } = form
  const addAnother = (
    <Button
      kind="outlined"
      label={t('records.addAnother')}
      disabled={form.isBusy}
      onPress={() => form.submit(ADD_ANOTHER)}
    />
  )

  return (
    <FormPage form={form} secondButton={!base && addAnother}>
      {children}
      {base && (
        <Caption>
          {t('records.lastChanged', {
            who: people[base.updatedBy] ?? t('members.former'),
            moment: formatMoment(base.updatedAt)
          })}
        </Caption>
      )}
    </FormPage>
  )
}
