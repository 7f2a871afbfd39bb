import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { aimReading, canManageStation } from '@mastline/core'

import { AimActions } from './components/AimActions.jsx'
import { Bearings } from './components/Bearings.jsx'
import { Compass } from './components/Compass.jsx'
import { DeclinationOffer } from './components/DeclinationOffer.jsx'
import { NoPosition } from './components/NoPosition.jsx'
import { NoSite } from './components/NoSite.jsx'
import { PathTiles } from './components/PathTiles.jsx'
import { SiteMovedNotice } from './components/SiteMovedNotice.jsx'
import { TypedPositionDialog } from './components/TypedPositionDialog.jsx'
import { useFirstPick } from './useFirstPick.js'
import { useDevice } from '../../device/DeviceContext.js'
import { usePickedRecords, useSettings, useStationData, useTruckPosition } from '../../store/index.js'
import { step } from '../../styles/index.js'
import { EmptyState, Notice, Page, Scroll } from '../../ui/index.js'
import { PositionNotices } from '../components/PositionNotices.jsx'
import { SiteAndUnitBar } from '../components/SiteAndUnitBar.jsx'

export function AimScreen() {
  const { t } = useTranslation()
  const { keepAwake } = useDevice()
  const isFocused = useIsFocused()
  const { station, sites } = useStationData()
  const { distanceUnit } = useSettings()
  const truck = useTruckPosition()
  const picked = usePickedRecords()
  const willPickSite = useFirstPick(truck.position)
  const [isTyping, setTyping] = useState(false)

  useEffect(() => (isFocused ? keepAwake.hold() : undefined), [isFocused, keepAwake])

  const site = picked.site?.active ? picked.site : undefined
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
            <Compass bearingTrueDeg={reading.bearing.trueDeg} truck={truck} isLive={isFocused} />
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
    <Page footer={site && <AimActions phone={site.operatorPhone} hasFigures={Boolean(reading)} />}>
      <Scroll>
        {sites.some(({ active }) => active) && <SiteAndUnitBar />}
        {body()}
      </Scroll>
      {isTyping && <TypedPositionDialog position={truck.position} onClose={() => setTyping(false)} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, gap: step(0.5), paddingHorizontal: step(2), paddingTop: step(1) }
})
