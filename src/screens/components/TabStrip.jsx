import { View } from 'react-native'

import { step, useStyles } from '../../styles/index.js'
import { Text, Touchable } from '../../ui/index.js'

/** Tabs as wide as their labels need, so that large text is not cut off. */
export function TabStrip({ state, descriptors, navigation }) {
  const styles = useStyles(makeStyles)
  return (
    <View role="tablist" style={styles.strip}>
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Text variant="labelLarge" color={isCurrent ? 'onHeader' : 'onHeaderMuted'} maxFontSizeMultiplier={2}>
              {descriptors[key].options.title}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  strip: { flexDirection: 'row', backgroundColor: colors.header },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: step(0.5),
    borderBottomColor: colors.header
  },
  current: { borderBottomColor: colors.accent }
})
