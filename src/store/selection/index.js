import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useAccount, useStationData } from '../contexts.js'
import { selectionSlice } from './selectionSlice.js'

const NOTHING_PICKED = {}

/**
 * The open station's `{ site, unitId, defaultUnitId }` and a function that changes some of them.
 * `site` is `{ id, name, lat, lon }` as the user last saw it.
 */
export function usePicks() {
  const dispatch = useDispatch()
  const { userId } = useAccount()
  const stationId = useStationData().station.id
  const picks = useSelector((state) => state.selection[userId]?.picks[stationId] ?? NOTHING_PICKED)
  const pick = useCallback(
    (changes) => dispatch(selectionSlice.actions.picked({ userId, stationId, changes })),
    [dispatch, userId, stationId]
  )
  return [picks, pick]
}

export const sitePick = ({ id, name, lat, lon }) => ({ site: { id, name, lat, lon } })

/** The picked site and unit as the station has them now; undefined for one that is gone or was never picked. */
export function usePickedRecords() {
  const { sites, units } = useStationData()
  const [picks] = usePicks()
  return { site: sites.find(({ id }) => id === picks.site?.id), unit: units.find(({ id }) => id === picks.unitId) }
}
