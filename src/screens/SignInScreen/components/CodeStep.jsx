import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { OtpInput } from 'react-native-otp-entry'

import { LIMITS } from '@mastline/core'

import { useSessionActions } from '../../../store/index.js'
import { step, useStyles, useTheme } from '../../../styles/index.js'
import { Button, FieldNote, Spread, Stack, Text, usePrompts } from '../../../ui/index.js'
import { errorText } from '../../components/errorText.js'
import { useAction } from '../../components/useAction.js'

export function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation()
  const boxes = useStyles(makeStyles)
  const { colors } = useTheme()
  const { toast } = usePrompts()
  const { requestCode, verifyCode } = useSessionActions()
  const [failure, setFailure] = useState(null)
  const input = useRef(null)

  const [verify, isVerifying] = useAction(async (code) => {
    setFailure(null)
    try {
      await verifyCode(email, code)
    } catch (error) {
      setFailure(errorText(error, t))
      input.current?.clear()
    }
  })

  const [resend, isResending] = useAction(async () => {
    await requestCode(email)
    setFailure(null)
    toast(t('signIn.resent'))
  })

  return (
    <Stack isInset>
      <Text role="heading" aria-level={2} variant="headlineSmall">
        {t('signIn.codeTitle')}
      </Text>
      <Text>{t('signIn.codeSent', { email })}</Text>
      <OtpInput
        ref={input}
        numberOfDigits={LIMITS.signInCodeLength}
        onFilled={verify}
        focusColor={colors.primary}
        theme={boxes}
        textInputProps={{ 'aria-label': t('signIn.code'), autoComplete: 'one-time-code' }}
      />
      <FieldNote error={failure} hint={isVerifying && t('signIn.checking')} />
      <Spread>
        <Button kind="text" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        <Button kind="text" label={t('signIn.resend')} isBusy={isResending} onPress={resend} />
      </Spread>
    </Stack>
  )
}

const makeStyles = ({ colors, fonts }) => ({
  containerStyle: { gap: step(0.75), maxWidth: step(50) },
  pinCodeContainerStyle: {
    flex: 1,
    borderRadius: step(1),
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant
  },
  focusedPinCodeContainerStyle: { borderWidth: 2 },
  pinCodeTextStyle: { ...fonts.figureMedium, color: colors.onSurface }
})
