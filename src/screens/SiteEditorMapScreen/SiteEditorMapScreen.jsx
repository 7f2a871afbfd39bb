import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { distanceBetween, formatCoordinate, formatPosition, formatSpan } from '@mastline/core'

import { usePositionActions, useSettings, useStationData } from '../../store/index.js'
import { Button, Caption, Page, Spread, Text } from '../../ui/index.js'
import { MapPanel } from '../components/map/MapPanel.jsx'
import { sitesSource } from '../components/map/sources.js'
import { viewOf } from '../components/map/views.js'

const TOWER_ZOOM = 16

export function SiteEditorMapScreen({ navigation, route }) {
  const { siteId, start } = route.params
  const { t } = useTranslation()
  const { sites } = useStationData()
  const { distanceUnit } = useSettings()
  const { currentPosition } = usePositionActions()
  const [pin, setPin] = useState(start)

  const sources = useMemo(() => [sitesSource(sites.filter(({ id }) => id !== siteId))], [sites, siteId])
  const [view] = useState(() =>
    start ? { center: start, zoom: TOWER_ZOOM } : viewOf([...sites, currentPosition()].filter(Boolean))
  )

  // What is confirmed is what the screen showed.
  const movePin = ({ lat, lon }) => setPin({ lat: Number(formatCoordinate(lat)), lon: Number(formatCoordinate(lon)) })

  function hint() {
    if (!pin) return t('siteMap.place')
    if (!start || pin === start) return t('siteMap.adjust')
    return t('siteMap.moved', { span: formatSpan(distanceBetween(start, pin), distanceUnit) })
  }

  const footer = (
    <>
      <Text variant="figureSmall">{pin ? formatPosition(pin) : t('siteMap.noPin')}</Text>
      <Caption>{hint()}</Caption>
      <Spread>
        <Button kind="outlined" label={t('common.cancel')} onPress={() => navigation.goBack()} />
        <Button
          label={t('common.confirm')}
          disabled={!pin}
          onPress={() => navigation.popTo('SiteForm', { id: siteId, pinned: pin })}
        />
      </Spread>
    </>
  )

  return (
    <Page footer={footer}>
      <MapPanel
        accessibilityLabel={t('siteMap.label')}
        view={view}
        sources={sources}
        pin={pin}
        onPinMove={movePin}
        onPress={movePin}
      />
    </Page>
  )
}
