import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../Button.jsx'
import { TextBox, VERBATIM } from './TextBox.jsx'

/** Like every `…Field`, it takes a react-hook-form `control` and `name`, and leaves the text as typed until submit. */
export function TextField({ control, name, ...box }) {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextBox
      {...box}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  )
}

export const EmailField = (props) => <TextField {...VERBATIM} inputMode="email" {...props} />

export function PhoneField(props) {
  const { t } = useTranslation()
  return <TextField {...VERBATIM} inputMode="tel" hint={t('inputs.phoneHint')} {...props} />
}

export function PasscodeField(props) {
  const { t } = useTranslation()
  const [isShown, setShown] = useState(false)
  const toggle = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={isShown ? t('inputs.hidePasscode') : t('inputs.showPasscode')}
      onPress={() => setShown(!isShown)}
    />
  )
  return <TextField {...VERBATIM} secureTextEntry={!isShown} end={toggle} {...props} />
}
