import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { FAB } from 'react-native-paper'

import { Scroll } from './Page.jsx'
import { SectionHeading } from './Row.jsx'
import { READING_COLUMN, step, useStyles, useTheme } from '../styles/index.js'

const isHeading = (item) => typeof item === 'string'
const keyOf = (item) => (isHeading(item) ? item : item.id)
// FlashList would otherwise hold the old first row in place, and hide a new one above it.
const TOP_FOLLOWS_DATA = { disabled: true }

// FlashList lays out every item that it is given, so it gets more only as the reader nears the end.
const FIRST_ITEMS = 200

/** A long list. A string among `items` is a section heading. `action` is `{ icon, label, onPress }` for the floating button. */
export function List({ items, renderItem, header, empty, action }) {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const [reach, setReach] = useState(FIRST_ITEMS)
  const reached = useMemo(() => items.slice(0, reach), [items, reach])

  return (
    <View style={styles.column}>
      {items.length === 0 ? (
        <Scroll>
          {header}
          {empty}
          {action && <View style={styles.clearOfButton} />}
        </Scroll>
      ) : (
        <FlashList
          data={reached}
          onEndReached={() => reach < items.length && setReach(2 * reach)}
          onEndReachedThreshold={4}
          drawDistance={step(30)}
          keyExtractor={keyOf}
          getItemType={(item) => typeof item}
          renderItem={({ item }) => (isHeading(item) ? <SectionHeading title={item} /> : renderItem(item))}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={TOP_FOLLOWS_DATA}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={action ? styles.clearOfButton : undefined}
        />
      )}
      {action && <FAB {...action} color={colors.onAccent} style={styles.floating} />}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  column: { ...READING_COLUMN, flex: 1 },
  clearOfButton: { paddingBottom: step(11) },
  floating: {
    position: 'absolute',
    right: step(2),
    bottom: step(2),
    borderRadius: step(2),
    backgroundColor: colors.accent
  }
})
