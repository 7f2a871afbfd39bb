import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ShotPanel } from './components/ShotPanel.jsx'
import { useShots, useStationData } from '../../store/index.js'
import { EmptyState, Loading, Page, Scroll } from '../../ui/index.js'
import { MapPanel } from '../components/map/MapPanel.jsx'
import { pathSource, shotsSource, sitesSource } from '../components/map/sources.js'
import { viewOf } from '../components/map/views.js'

const NOTHING_TAPPED = { ids: [], index: 0 }

function ShotMap({ sites, shots }) {
  const { t } = useTranslation()
  // Crews return to the same spots, so one tap often finds several shots.
  const [{ ids, index }, setTapped] = useState(NOTHING_TAPPED)
  const [view] = useState(() => viewOf(sites.concat(shots)))

  const shot = ids.length > 0 ? shots.find(({ id }) => id === ids[index]) : undefined
  const site = sites.find(({ id }) => id === shot?.siteId)
  const sitePins = useMemo(() => sitesSource(sites), [sites])
  const shotDots = useMemo(() => shotsSource(shots), [shots])
  const sources = useMemo(() => [pathSource(shot, site), sitePins, shotDots], [shot, site, sitePins, shotDots])

  function select({ features }) {
    const shotIds = features.map(({ properties }) => properties.shotId).filter(Boolean)
    setTapped({ ids: [...new Set(shotIds)], index: 0 })
  }

  return (
    <Page>
      <MapPanel accessibilityLabel={t('shotMap.label')} view={view} sources={sources} onPress={select} />
      {shot && (
        <ShotPanel
          shot={shot}
          place={{ index, count: ids.length }}
          onNext={() => setTapped({ ids, index: (index + 1) % ids.length })}
          onClose={() => setTapped(NOTHING_TAPPED)}
        />
      )}
    </Page>
  )
}

export function ShotMapScreen() {
  const { t } = useTranslation()
  const { sites } = useStationData()
  const shots = useShots()

  if (!shots) return <Loading />
  if (sites.length + shots.length > 0) return <ShotMap sites={sites} shots={shots} />
  return (
    <Scroll>
      <EmptyState icon="map-outline" title={t('shotMap.empty')} text={t('shotMap.emptyText')} />
    </Scroll>
  )
}
