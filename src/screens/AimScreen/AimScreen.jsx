import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { AimActions } from './components/AimActions.jsx'
import { Figures } from './components/Figures.jsx'
import { useDevice } from '../../device/DeviceContext.js'
import { useHasPosition, usePickedRecords, useStationData } from '../../store/index.js'
import { Page, Scroll } from '../../ui/index.js'
import { SiteAndUnitBar } from '../components/SiteAndUnitBar.jsx'

export function AimScreen() {
  const { keepAwake } = useDevice()
  const isFocused = useIsFocused()
  const { sites } = useStationData()
  const hasPosition = useHasPosition()
  const picked = usePickedRecords()
  const site = picked.site?.active ? picked.site : undefined

  useEffect(() => (isFocused ? keepAwake.hold() : undefined), [isFocused, keepAwake])

  return (
    <Page footer={site && <AimActions phone={site.operatorPhone} hasFigures={hasPosition} />}>
      <Scroll>
        {sites.some(({ active }) => active) && <SiteAndUnitBar />}
        <Figures site={site} isLive={isFocused} />
      </Scroll>
    </Page>
  )
}
