import { useTranslation } from 'react-i18next'

import { useDevice } from '../../../device/DeviceContext.js'
import { Button, EmptyState } from '../../../ui/index.js'
import { useAction } from '../../components/useAction.js'

/** `problem` is 'denied', 'off' or 'approximate', or null while a first fix is awaited. */
export function NoPosition({ problem, onType }) {
  const { t } = useTranslation()
  const { position } = useDevice()
  const [openSettings] = useAction(() => position.openSettings(problem))
  const state = problem ?? 'waiting'

  return (
    <EmptyState
      icon="crosshairs-off"
      isBusy={!problem}
      title={t(`position.states.${state}.title`)}
      text={t(`position.states.${state}.text`)}
    >
      {problem && <Button icon="cog-outline" label={t('position.openSettings')} onPress={openSettings} />}
      <Button kind="outlined" icon="pencil-outline" label={t('position.type')} onPress={onType} />
    </EmptyState>
  )
}
