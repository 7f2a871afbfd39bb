import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location'
import { Dimensions } from 'react-native'

// On a scale of 0 (unreliable) to 3.
const LEAST_GOOD_ACCURACY = 2
const TABLET_WIDTH_DP = 600

/**
 * The sensor reads along the device's own top edge, which is the screen's top only on a phone held to portrait.
 * Tablets turn freely, and nothing says which way.
 */
function isUprightPhone() {
  const { width, height } = Dimensions.get('screen')
  return width < Math.min(height, TABLET_WIDTH_DP)
}

// Never `trueHeading`: Android works it out once, from wherever the phone last was, which may be a flight away.
const toReading = ({ magHeading, accuracy }) => ({
  headingDeg: magHeading,
  north: 'magnetic',
  isPoor: accuracy < LEAST_GOOD_ACCURACY || !isUprightPhone()
})

async function subscribe(onHeading) {
  const { granted } = await getForegroundPermissionsAsync()
  return granted && isUprightPhone() ? watchHeadingAsync(onHeading) : null
}

export const compass = {
  watch(listener) {
    let isStopped = false
    // iOS marks an invalid heading by making it negative.
    const subscribing = subscribe((heading) => !isStopped && heading.magHeading >= 0 && listener(toReading(heading)))
    return () => {
      isStopped = true
      subscribing.then((subscription) => subscription?.remove())
    }
  }
}
