import { useMemo } from 'react'

import { isDeclinationAdrift, modelDeclination } from '@mastline/core'

import { useDevice } from '../../device/DeviceContext.js'
import { useStationData } from '../../store/index.js'

/** The station's declination beside the World Magnetic Model's at its sites. Either may be null. */
export function useModelDeclination() {
  const { clock } = useDevice()
  const { station, sites } = useStationData()
  const modelDeg = useMemo(() => modelDeclination(sites, new Date(clock.now())), [sites, clock])
  const storedDeg = station.magneticDeclinationDeg
  return { storedDeg, modelDeg, isAdrift: isDeclinationAdrift(storedDeg, modelDeg) }
}
