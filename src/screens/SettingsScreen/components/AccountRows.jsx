import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { profileSchema } from '@mastline/core'

import { useSession, useSessionActions, useUnsentCounts } from '../../../store/index.js'
import { Row, SectionHeading, usePrompts } from '../../../ui/index.js'
import { RenameDialog } from '../../components/RenameDialog.jsx'
import { useAction } from '../../components/useAction.js'

export function AccountRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { ask } = usePrompts()
  const { user } = useSession()
  const session = useSessionActions()
  const { unsent } = useUnsentCounts()
  const [isRenaming, setRenaming] = useState(false)

  const [signOut] = useAction(async () => {
    const text = unsent > 0 ? t('settings.signOutUnsent', { count: unsent }) : t('settings.signOutText')
    if (await ask({ title: t('settings.signOutTitle'), text, answers: [{ label: t('settings.signOut') }] }))
      await session.signOut()
  })

  const [deleteAccount] = useAction(async () => {
    const text = [t('settings.deleteText'), unsent > 0 ? t('settings.deleteUnsent', { count: unsent }) : ''].join(' ')
    const answers = [{ label: t('settings.delete'), kind: 'danger' }]
    if (await ask({ title: t('settings.deleteTitle'), text, answers })) await session.deleteAccount()
  })

  return (
    <>
      <SectionHeading title={t('settings.account')} />
      <Row
        icon="account-outline"
        title={t('settings.displayName')}
        detail={user.displayName}
        onPress={() => setRenaming(true)}
      />
      <Row icon="key-outline" title={t('screens.Passkeys')} onPress={() => navigation.navigate('Passkeys')} />
      <Row icon="logout" title={t('settings.signOut')} detail={user.email} onPress={signOut} />
      <Row icon="account-remove-outline" iconColor="error" title={t('settings.delete')} onPress={deleteAccount} />
      {isRenaming && (
        <RenameDialog
          label={t('settings.displayName')}
          hint={t('settings.displayNameHint')}
          name={user.displayName}
          rule={profileSchema.shape.displayName}
          onRename={session.rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  )
}
