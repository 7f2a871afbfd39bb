import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { aimReading, canManageStation } from '@mastline/core'

import { Bearings } from './Bearings.jsx'
import { Compass } from './Compass.jsx'
import { DeclinationOffer } from './DeclinationOffer.jsx'
import { NoPosition } from './NoPosition.jsx'
import { NoSite } from './NoSite.jsx'
import { PathTiles } from './PathTiles.jsx'
import { SiteMovedNotice } from './SiteMovedNotice.jsx'
import { TypedPositionDialog } from './TypedPositionDialog.jsx'
import { useSettings, useStationData, useTruckPosition } from '../../../store/index.js'
import { step } from '../../../styles/index.js'
import { EmptyState, Notice } from '../../../ui/index.js'
import { PositionNotices } from '../../components/PositionNotices.jsx'
import { useFirstPick } from '../useFirstPick.js'

/** All of Aim that follows the truck's position, so that a fix renders nothing else. */
export function Figures({ site, isLive }) {
  const { t } = useTranslation()
  const { station } = useStationData()
  const { distanceUnit } = useSettings()
  const truck = useTruckPosition()
  const willPickSite = useFirstPick(truck.position)
  const [isTyping, setTyping] = useState(false)

  const reading = site && truck.position && aimReading(truck.position, site, station.magneticDeclinationDeg)
  const startTyping = () => setTyping(true)

  function body() {
    if (!site && !willPickSite) return <NoSite />
    if (!reading) return <NoPosition problem={truck.problem} onType={startTyping} />
    return (
      <View style={styles.figures}>
        <PositionNotices truck={truck} />
        <SiteMovedNotice site={site} />
        {reading.isFar && <Notice tone="warning" text={t('aim.far')} />}
        {canManageStation(station.role) && <DeclinationOffer />}
        {reading.bearing ? (
          <>
            <Compass bearingTrueDeg={reading.bearing.trueDeg} truck={truck} isLive={isLive} />
            <Bearings reading={reading} />
          </>
        ) : (
          <EmptyState icon="map-marker-radius-outline" title={t('aim.atSite')} text={t('aim.atSiteText')} />
        )}
        <PathTiles distanceM={reading.distanceM} distanceUnit={distanceUnit} truck={truck} onType={startTyping} />
      </View>
    )
  }

  return (
    <>
      {body()}
      {isTyping && <TypedPositionDialog position={truck.position} onClose={() => setTyping(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, gap: step(0.5), paddingHorizontal: step(2), paddingTop: step(1) }
})
