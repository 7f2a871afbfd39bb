const FIX_INTERVAL_MS = 1000

function nowAndOnChange(conditions, names, report) {
  report()
  return conditions.onChange(names, report)
}

const createPosition = (conditions, clock) => ({
  watch({ onFix, onProblem }) {
    function sendFix() {
      const { location, lat, lon, accuracyM } = conditions.get()
      if (location === 'on') onFix({ lat, lon, accuracyM, fixedAt: clock.now() })
    }
    const sendUnlessFrozen = () => conditions.get().isFixFrozen || sendFix()

    const stopStatus = nowAndOnChange(conditions, ['location'], () => {
      const { location } = conditions.get()
      if (location === 'on') sendFix()
      else onProblem(location === 'searching' ? null : location)
    })
    const stopMoves = conditions.onChange(['lat', 'lon', 'accuracyM', 'isFixFrozen'], sendUnlessFrozen)
    let cancelRepeat = clock.after(FIX_INTERVAL_MS, function repeat() {
      sendUnlessFrozen()
      cancelRepeat = clock.after(FIX_INTERVAL_MS, repeat)
    })

    return () => {
      stopStatus()
      stopMoves()
      cancelRepeat()
    }
  },
  openSettings: (problem) => conditions.set({ settingsOpenedFor: problem })
})

/** The parts of a device that follow `conditions`, or record what they were asked there. */
export const createPhoneParts = (conditions, clock) => ({
  clock,
  randomId: () => crypto.randomUUID(),
  position: createPosition(conditions, clock),
  compass: {
    watch: (listener) =>
      nowAndOnChange(conditions, ['hasCompass', 'magneticHeadingDeg', 'isCompassPoor'], () => {
        const { hasCompass, location, magneticHeadingDeg, isCompassPoor } = conditions.get()
        if (hasCompass && location !== 'denied')
          listener({ headingDeg: magneticHeadingDeg, north: 'magnetic', isPoor: isCompassPoor })
      })
  },
  network: {
    watch: (listener) =>
      nowAndOnChange(conditions, ['isAirplaneMode'], () => listener(!conditions.get().isAirplaneMode))
  },
  lifecycle: { watch: (listener) => conditions.onChange(['isInFront'], () => listener(conditions.get().isInFront)) },
  keepAwake: {
    hold() {
      conditions.set({ isKeptAwake: true })
      return () => conditions.set({ isKeptAwake: false })
    }
  },
  dialer: { call: async (number) => conditions.set({ dialled: number }) }
})

export const fetchUnlessInAirplaneMode =
  (conditions, fetchOnline) =>
  (...request) =>
    conditions.get().isAirplaneMode ? Promise.reject(new TypeError('Network request failed')) : fetchOnline(...request)
