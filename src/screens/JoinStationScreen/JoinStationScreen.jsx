import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { joinSchema } from '@mastline/core'

import { useTimeLeft } from './useTimeLeft.js'
import { useDevice } from '../../device/DeviceContext.js'
import { useStationData, useStationListActions } from '../../store/index.js'
import { Notice, PasscodeField, Text, TextField, VERBATIM } from '../../ui/index.js'
import { FormPage } from '../components/FormPage.jsx'
import { formatDuration } from '../components/times.js'
import { useSubmittedForm } from '../components/useSubmittedForm.js'

export function JoinStationScreen({ navigation }) {
  const { t } = useTranslation()
  const { clock } = useDevice()
  const openId = useStationData()?.station.id
  const { joinStation, openStation } = useStationListActions()
  const [lockedUntil, setLockedUntil] = useState(0)
  const lockedForMs = useTimeLeft(lockedUntil)

  const form = useSubmittedForm({
    schema: joinSchema,
    defaultValues: { code: '', passcode: '' },
    async onSubmit(invitation) {
      setLockedUntil(0)
      try {
        const station = await joinStation(invitation)
        if (station.id === openId) navigation.popToTop()
        else await openStation(station)
      } catch (error) {
        if (error.code !== 'join_locked') throw error
        setLockedUntil(clock.now() + error.answer.lockedForMs)
      }
    }
  })

  return (
    <FormPage form={form} submitLabel={t('screens.JoinStation')}>
      <Text color="onSurfaceVariant">{t('stations.joinText')}</Text>
      <TextField
        {...VERBATIM}
        control={form.control}
        name="code"
        label={t('stations.code')}
        autoCapitalize="characters"
      />
      <PasscodeField
        control={form.control}
        name="passcode"
        label={t('stations.passcode')}
        onSubmitEditing={() => form.submit()}
      />
      {lockedForMs > 0 && (
        <Notice
          tone="error"
          icon="lock-clock"
          text={t('stations.locked', { time: formatDuration(lockedForMs, 'ceil') })}
        />
      )}
    </FormPage>
  )
}
