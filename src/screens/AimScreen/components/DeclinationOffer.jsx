import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDeclination } from '@mastline/core'

import { useStationSync } from '../../../store/index.js'
import { Notice } from '../../../ui/index.js'
import { useAction } from '../../components/useAction.js'
import { useModelDeclination } from '../../components/useModelDeclination.js'

/** One tap for an admin to set the station's declination, when it is missing or has drifted from the model's. */
export const DeclinationOffer = memo(function DeclinationOffer() {
  const { t } = useTranslation()
  const { changeStation } = useStationSync()
  const { storedDeg, modelDeg, isAdrift } = useModelDeclination()
  const [adopt, isBusy] = useAction(() => changeStation({ magneticDeclinationDeg: modelDeg }))

  if (storedDeg !== null && !isAdrift) return null
  return (
    <Notice
      tone={isAdrift ? 'warning' : 'info'}
      icon="compass-outline"
      text={isAdrift ? t('declination.adriftShort', { stored: formatDeclination(storedDeg) }) : t('declination.offer')}
      action={{ label: t('declination.set', { value: formatDeclination(modelDeg) }), isBusy, onPress: adopt }}
    />
  )
})
