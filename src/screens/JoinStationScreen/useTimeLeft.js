import { useEffect, useReducer } from 'react'

import { useDevice } from '../../device/DeviceContext.js'

/** Milliseconds until `deadline`, counted down each second. */
export function useTimeLeft(deadline) {
  const { clock } = useDevice()
  const [ticks, tick] = useReducer((count) => count + 1, 0)
  useEffect(() => (deadline > clock.now() ? clock.after(1000, tick) : undefined), [clock, deadline, ticks])
  return deadline - clock.now()
}
