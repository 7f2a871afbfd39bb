import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '../../../device/DeviceContext.js'
import { usePasskeyActions, usePasskeyOffer } from '../../../store/index.js'
import { Notice, Stack, usePrompts } from '../../../ui/index.js'
import { useAction } from '../../components/useAction.js'

/** A strip rather than a dialog, so that it never stands between a new user and their station. */
export function PasskeyOffer() {
  const { t } = useTranslation()
  const { passkeys } = useDevice()
  const { toast } = usePrompts()
  const { addPasskey } = usePasskeyActions()
  const isDue = usePasskeyOffer()
  const [isAdded, setAdded] = useState(false)

  const [add, isBusy] = useAction(async () => {
    if (!(await addPasskey())) return
    setAdded(true)
    toast(t('passkeys.added'))
  })

  if (!isDue || isAdded || !passkeys.isSupported()) return null
  return (
    <Stack isInset>
      <Notice
        icon="key-outline"
        text={t('passkeys.offer')}
        action={{ label: t('passkeys.add'), isBusy, onPress: add }}
      />
    </Stack>
  )
}
