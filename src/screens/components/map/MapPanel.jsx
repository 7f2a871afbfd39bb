import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useDevice } from '../../../device/DeviceContext.js'
import { step, useTheme } from '../../../styles/index.js'
import { Button, EmptyState, Fill } from '../../../ui/index.js'

/** The device's map in the app's theme, with a switch to satellite. The props are the map's; see docs/architecture.md. */
export function MapPanel(props) {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const { dark } = useTheme()
  const [isSatellite, setSatellite] = useState(false)

  if (!Map) return <EmptyState icon="map-outline" title={t('map.missing')} text={t('map.missingText')} />

  return (
    <Fill>
      <Map {...props} basemap={isSatellite ? 'satellite' : dark ? 'dark' : 'light'} />
      <Button
        kind="tonal"
        icon={isSatellite ? 'map-outline' : 'satellite-variant'}
        label={isSatellite ? t('map.streets') : t('map.satellite')}
        onPress={() => setSatellite(!isSatellite)}
        style={styles.basemap}
      />
    </Fill>
  )
}

const styles = StyleSheet.create({ basemap: { position: 'absolute', top: step(1), right: step(1) } })
