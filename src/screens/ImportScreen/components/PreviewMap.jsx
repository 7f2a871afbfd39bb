import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDevice } from '../../../device/DeviceContext.js'
import { step } from '../../../styles/index.js'
import { MapPanel } from '../../components/map/MapPanel.jsx'
import { sitesSource } from '../../components/map/sources.js'
import { viewOf } from '../../components/map/views.js'

export function PreviewMap({ rows }) {
  const { t } = useTranslation()
  const hasMap = Boolean(useDevice().Map)
  const sites = useMemo(() => rows.map(({ record }) => record).filter(Boolean), [rows])
  const { view, sources } = useMemo(() => ({ view: viewOf(sites), sources: [sitesSource(sites)] }), [sites])

  if (!hasMap || sites.length === 0) return null
  return (
    <View style={styles.map}>
      <MapPanel key={view.bounds.join()} accessibilityLabel={t('imports.mapLabel')} view={view} sources={sources} />
    </View>
  )
}

const styles = StyleSheet.create({ map: { height: step(26) } })
