import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { codeRequestSchema } from '@mastline/core'

import { useDevice } from '../../../device/DeviceContext.js'
import { useSessionActions } from '../../../store/index.js'
import { Button, EmailField, Notice, Stack, Text } from '../../../ui/index.js'
import { errorText } from '../../components/errorText.js'
import { useAction } from '../../components/useAction.js'
import { useSubmittedForm } from '../../components/useSubmittedForm.js'

export function EmailStep({ email, onCodeSent }) {
  const { t } = useTranslation()
  const { passkeys } = useDevice()
  const { requestCode, signInWithPasskey } = useSessionActions()
  const [passkeyNews, setPasskeyNews] = useState(null)

  const form = useSubmittedForm({
    schema: codeRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await requestCode(values.email)
      onCodeSent(values.email)
    }
  })

  const [tryPasskey, isTryingPasskey] = useAction(async () => {
    try {
      if (!(await signInWithPasskey())) setPasskeyNews(t('signIn.noPasskey'))
    } catch (error) {
      const isFromServer = error.status || error.code === 'unreachable'
      setPasskeyNews(isFromServer ? errorText(error, t) : t('signIn.noPasskey'))
    }
  })

  return (
    <Stack isInset>
      <Text role="heading" aria-level={2} variant="headlineSmall">
        {t('signIn.title')}
      </Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('fields.email')}
        hint={t('signIn.emailHint')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => form.submit()}
      />
      {form.failure && <Notice tone="error" text={form.failure} />}
      <Button label={t('signIn.sendCode')} isBusy={form.isBusy} onPress={() => form.submit()} />
      {passkeys.isSupported() && (
        <Button
          kind="outlined"
          icon="key-outline"
          label={t('signIn.usePasskey')}
          isBusy={isTryingPasskey}
          onPress={tryPasskey}
        />
      )}
      {passkeyNews && <Notice text={passkeyNews} />}
    </Stack>
  )
}
