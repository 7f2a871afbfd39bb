import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { usePickedRecords, usePicks, usePullStatus, useStationData } from '../../../store/index.js'
import { Button, EmptyState } from '../../../ui/index.js'
import { AwaitingServer } from '../../components/AwaitingServer.jsx'
import { ImportButton } from '../../components/ImportButton.jsx'

export function NoSite() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sites, isDownloaded } = useStationData()
  const [picks] = usePicks()
  const { site } = usePickedRecords()
  const download = usePullStatus()

  if (!isDownloaded) return <AwaitingServer query={download} />

  if (!sites.some(({ active }) => active)) {
    return (
      <EmptyState
        icon="radio-tower"
        title={site ? t('aim.siteInactive', { name: site.name }) : t('records.sites.none')}
        text={t('records.sites.noneText')}
      >
        <Button icon="plus" label={t('aim.addSite')} onPress={() => navigation.navigate('SiteForm')} />
        <ImportButton kind="sites" />
      </EmptyState>
    )
  }

  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={site ? t('aim.siteInactive', { name: site.name }) : t('aim.siteDeleted', { name: picks.site.name })}
      text={t('aim.siteGoneText')}
    >
      <Button label={t('aim.chooseAnother')} onPress={() => navigation.navigate('SitePicker')} />
    </EmptyState>
  )
}
