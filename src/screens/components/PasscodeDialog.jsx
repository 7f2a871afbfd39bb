import { useTranslation } from 'react-i18next'

import { passcodeChangeSchema } from '@mastline/core'

import { FormDialog } from './FormDialog.jsx'
import { useSubmittedForm } from './useSubmittedForm.js'
import { useStationSync } from '../../store/index.js'
import { Caption, PasscodeField, usePrompts } from '../../ui/index.js'

export function PasscodeDialog({ onClose }) {
  const { t } = useTranslation()
  const { toast } = usePrompts()
  const { changePasscode } = useStationSync()

  const form = useSubmittedForm({
    schema: passcodeChangeSchema,
    defaultValues: { passcode: '' },
    async onSubmit({ passcode }) {
      await changePasscode(passcode)
      toast(t('passcode.changed'))
      onClose()
    }
  })

  return (
    <FormDialog form={form} title={t('passcode.change')} onClose={onClose}>
      <Caption>{t('passcode.text')}</Caption>
      <PasscodeField
        control={form.control}
        name="passcode"
        label={t('passcode.new')}
        hint={t('stations.passcodeHint')}
        autoFocus
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  )
}
