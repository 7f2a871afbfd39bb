import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { aimReading, formatBearing, formatDistance } from '@mastline/core'

import { sitePick, usePicks, usePositionActions, useSettings, useStationData } from '../../store/index.js'
import { ChoiceRow, dotted, List, NoMatch, Page, SearchBox, useSearch } from '../../ui/index.js'
import { sortedByName } from '../components/byName.js'

const wordsOf = ({ name, operatorName }) => [name, operatorName]

function nearestFirst(sites, position) {
  if (!position) return sortedByName(sites)
  return sites
    .map((site) => ({ ...site, reading: aimReading(position, site) }))
    .sort((a, b) => a.reading.distanceM - b.reading.distanceM)
}

export function SitePickerScreen({ navigation }) {
  const { t } = useTranslation()
  const { sites } = useStationData()
  const { distanceUnit } = useSettings()
  const [picks, pick] = usePicks()
  // Taken once, so that rows do not change places under a thumb.
  const [position] = useState(usePositionActions().currentPosition)
  const active = useMemo(
    () =>
      nearestFirst(
        sites.filter((site) => site.active),
        position
      ),
    [sites, position]
  )
  const { matches, search } = useSearch(active, wordsOf)

  const figuresOf = ({ bearing, distanceM }) =>
    dotted(formatDistance(distanceM, distanceUnit), bearing && `${formatBearing(bearing.trueDeg)} ${t('aim.true')}`)

  function choose(site) {
    pick(sitePick(site))
    navigation.goBack()
  }

  return (
    <Page>
      <SearchBox onSearch={search} />
      <List
        items={matches}
        empty={<NoMatch />}
        renderItem={(site) => (
          <ChoiceRow
            role="radio"
            title={site.name}
            detail={site.reading && figuresOf(site.reading)}
            isChosen={site.id === picks.site?.id}
            onPress={() => choose(site)}
          />
        )}
      />
    </Page>
  )
}
