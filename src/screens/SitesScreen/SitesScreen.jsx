import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatHeight, formatPosition, recipientsFor } from '@mastline/core'

import { useSettings, useStationData } from '../../store/index.js'
import { dotted, Row } from '../../ui/index.js'
import { sortedByName } from '../components/byName.js'
import { RecordList } from '../components/RecordList.jsx'

const wordsOf = ({ name, operatorName, notes }) => [name, operatorName, notes]

export function SitesScreen({ navigation }) {
  const { t } = useTranslation()
  const { sites, recipients } = useStationData()
  const { heightUnit } = useSettings()
  const sorted = useMemo(() => sortedByName(sites), [sites])

  function inactiveApart(matches) {
    const inactive = matches.filter(({ active }) => !active)
    return inactive.length === 0
      ? matches
      : [...matches.filter(({ active }) => active), t('sites.inactive'), ...inactive]
  }

  const gapsOf = (site) =>
    dotted(
      !site.operatorPhone && t('sites.noPhone'),
      recipientsFor(site, recipients).length === 0 && t('sites.nobodyToNotify')
    )

  return (
    <RecordList
      kind="sites"
      records={sorted}
      wordsOf={wordsOf}
      arrange={inactiveApart}
      onAdd={() => navigation.navigate('SiteForm')}
      renderItem={(site) => (
        <Row
          title={site.name}
          detail={dotted(
            formatPosition(site),
            site.antennaHeightM !== null && formatHeight(site.antennaHeightM, heightUnit)
          )}
          warning={site.active && gapsOf(site)}
          onPress={() => navigation.navigate('SiteForm', { id: site.id })}
        />
      )}
    />
  )
}
