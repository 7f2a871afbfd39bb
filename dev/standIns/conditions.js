const USUAL_CONDITIONS = {
  lat: 40,
  lon: -75.5,
  accuracyM: 5,
  // 'on', 'searching', or a problem: 'denied', 'off' or 'approximate'.
  location: 'on',
  isFixFrozen: false,
  hasCompass: true,
  magneticHeadingDeg: 79,
  isCompassPoor: false,
  isAirplaneMode: false,
  isInFront: true,
  hasMap: true,
  // What the app has asked of the phone.
  dialled: null,
  sharedText: null,
  settingsOpenedFor: null,
  isKeptAwake: false
}

/** The world around a stand-in phone, which the preview's panel and the tests set. */
export function createConditions(initial) {
  let current = { ...USUAL_CONDITIONS, ...initial }
  const listeners = new Set()

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return {
    get: () => current,
    subscribe,
    set(changes) {
      const before = current
      current = { ...current, ...changes }
      for (const listener of [...listeners]) if (listeners.has(listener)) listener(before)
    },
    onChange: (names, listener) =>
      subscribe((before) => names.some((name) => before[name] !== current[name]) && listener())
  }
}
