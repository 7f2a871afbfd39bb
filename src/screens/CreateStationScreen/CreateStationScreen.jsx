import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { newStationSchema, typedAs } from '@mastline/core'

import { useDevice } from '../../device/DeviceContext.js'
import { useSession, useStationListActions } from '../../store/index.js'
import { emailListEntry, EmailListField, PasscodeField, readEmailListEntry, TextField } from '../../ui/index.js'
import { FormPage } from '../components/FormPage.jsx'
import { useLeaveGuard } from '../components/useLeaveGuard.js'
import { useSubmittedForm } from '../components/useSubmittedForm.js'

const schema = newStationSchema.extend({ recipients: typedAs(readEmailListEntry, newStationSchema.shape.recipients) })

export function CreateStationScreen() {
  const { t } = useTranslation()
  const { user } = useSession()
  const { createStation, openStation } = useStationListActions()
  const [id] = useState(useDevice().randomId)

  const form = useSubmittedForm({
    schema,
    defaultValues: { id, name: '', passcode: '', recipients: emailListEntry([user.email]) },
    onSubmit: async (values) => openStation(await createStation(values))
  })
  useLeaveGuard(form.isDirty)

  return (
    <FormPage form={form} submitLabel={t('screens.CreateStation')}>
      <TextField control={form.control} name="name" label={t('stations.name')} autoCapitalize="words" />
      <PasscodeField
        control={form.control}
        name="passcode"
        label={t('stations.passcode')}
        hint={t('stations.passcodeHint')}
      />
      <EmailListField
        control={form.control}
        name="recipients"
        label={t('stations.defaultRecipients')}
        hint={t('stations.defaultRecipientsHint')}
      />
    </FormPage>
  )
}
