import { StyleSheet, View } from 'react-native'

import { MastMark } from './MastMark.jsx'
import { step, THEMES } from '../../styles/index.js'

/** Carries on the native launch screen while storage is read. */
export const LaunchCover = () => (
  <View style={styles.cover}>
    <MastMark size={step(14)} />
  </View>
)

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: THEMES.light.colors.header }
})
