import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { syncStateOf } from '../../../store/index.js'
import { Caption, dotted, Icon, Row } from '../../../ui/index.js'
import { OUTCOME_LOOKS, outcomeText } from '../../components/outcomeLooks.js'
import { formatMoment } from '../../components/times.js'

const SYNC_LOOKS = {
  synced: { name: 'cloud-check-outline', color: 'outline' },
  local: { name: 'cloud-clock-outline', color: 'warning' },
  error: { name: 'cloud-alert', color: 'error' }
}

export const ShotRow = memo(function ShotRow({ shot, siteName, unitName, navigation }) {
  const { t } = useTranslation()
  const { icon, color } = OUTCOME_LOOKS[shot.outcome]
  const syncState = syncStateOf(shot)

  return (
    <Row
      icon={icon}
      iconColor={color}
      title={siteName ?? t('shots.deletedSite')}
      detail={dotted(outcomeText(shot, t), shot.quality && t('shots.qualityOf', { quality: shot.quality }))}
      end={<Icon size={20} {...SYNC_LOOKS[syncState]} />}
      onPress={() => navigation.navigate('Shot', { id: shot.id })}
    >
      <Caption>{dotted(formatMoment(shot.takenAt), unitName)}</Caption>
      {syncState !== 'synced' && (
        <Caption color={SYNC_LOOKS[syncState].color}>{t(`shots.syncStates.${syncState}`)}</Caption>
      )}
    </Row>
  )
})
