import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { usePrompts } from '../../ui/index.js'

/** Asks before a screen with unsaved work is left. Returns the function that leaves once the work is saved. */
export function useLeaveGuard(hasUnsavedWork) {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const navigation = useNavigation()
  const isSaved = useRef(false)

  const confirm = () =>
    ask({
      title: t('leave.title'),
      text: t('leave.text'),
      cancelLabel: t('leave.stay'),
      answers: [{ label: t('common.discard'), kind: 'danger' }]
    })

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isSaved.current || (await confirm())) navigation.dispatch(data.action)
  })

  return () => {
    isSaved.current = true
    // A slow save can finish after the user has gone elsewhere.
    if (navigation.isFocused()) navigation.goBack()
  }
}
