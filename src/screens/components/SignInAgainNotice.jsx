import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useSession } from '../../store/index.js'
import { Notice, Stack } from '../../ui/index.js'

export function SignInAgainNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!useSession().isExpired) return null
  return (
    <Stack isInset>
      <Notice
        tone="warning"
        text={t('signIn.expired')}
        action={{ label: t('screens.SignIn'), onPress: () => navigation.navigate('SignInAgain') }}
      />
    </Stack>
  )
}
