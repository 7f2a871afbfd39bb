import { useTranslation } from 'react-i18next'

import { recipientSchema } from '@mastline/core'

import { CheckField, EmailField, TextField } from '../../ui/index.js'
import { RecordFormPage } from '../components/RecordFormPage.jsx'
import { useRecordForm } from '../components/useRecordForm.js'

export function RecipientFormScreen({ route }) {
  const { t } = useTranslation()
  const form = useRecordForm({
    kind: 'recipients',
    recordId: route.params.id,
    schema: recipientSchema,
    valuesOf: (recipient) => recipient
  })

  return (
    <RecordFormPage form={form}>
      <EmailField control={form.control} name="email" label={t('fields.email')} hint={t('recipients.emailHint')} />
      <TextField control={form.control} name="label" label={t('fields.label')} autoCapitalize="words" />
      <CheckField
        control={form.control}
        name="isDefault"
        label={t('fields.isDefault')}
        hint={t('recipients.defaultHint')}
      />
    </RecordFormPage>
  )
}
