import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Button, IconButton, Scroll } from '../../../ui/index.js'
import { ShotEntry } from '../../components/ShotEntry.jsx'

/** The tapped shot's entry, under the map so that its line stays in view. */
export function ShotPanel({ shot, place: { index, count }, onNext, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.panel}>
      {count > 1 && (
        <Button
          kind="text"
          icon="layers-outline"
          label={t('shotMap.next', { place: index + 1, total: count })}
          onPress={onNext}
          style={styles.next}
        />
      )}
      <Scroll>
        <ShotEntry
          shot={shot}
          onDeleted={onClose}
          end={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
      </Scroll>
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  panel: { maxHeight: '45%', borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  next: { borderRadius: 0, backgroundColor: colors.surfaceVariant }
})
