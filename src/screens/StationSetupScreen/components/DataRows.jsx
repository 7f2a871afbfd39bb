import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { recipientsFor } from '@mastline/core'

import { useStationData } from '../../../store/index.js'
import { Row } from '../../../ui/index.js'
import { KIND_ICONS } from '../../components/kindIcons.js'

export function DataRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const data = useStationData()

  const active = data.sites.filter((site) => site.active)
  const withoutPhone = active.filter((site) => !site.operatorPhone).length
  const withNobody = active.filter((site) => recipientsFor(site, data.recipients).length === 0).length

  const sitesWarning =
    active.length === 0 ? t('setup.noSites') : withoutPhone > 0 && t('setup.withoutPhone', { count: withoutPhone })
  const recipientsWarning = withNobody > 0 && t('setup.withNobody', { count: withNobody })

  const row = (kind, screen, warning) => (
    <Row
      icon={KIND_ICONS[kind]}
      title={t(`screens.${screen}`)}
      count={data[kind].length}
      warning={data.isDownloaded && warning}
      onPress={() => navigation.navigate(screen)}
    />
  )

  return (
    <>
      {row('sites', 'Sites', sitesWarning)}
      {row('units', 'Units')}
      {row('recipients', 'Recipients', recipientsWarning)}
    </>
  )
}
