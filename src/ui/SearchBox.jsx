import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { foldName } from '@mastline/core'

import { IconButton } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { READING_COLUMN, step, TOUCH_TARGET, useStyles, useTheme } from '../styles/index.js'

/** `matches` are the items whose `wordsOf(item)` hold every word given to `search`, whatever the case or accents. */
export function useSearch(items, wordsOf) {
  const [query, search] = useState('')
  const matches = useMemo(() => {
    const wanted = foldName(query).split(' ').filter(Boolean)
    if (wanted.length === 0) return items
    return items.filter((item) => {
      const text = foldName(wordsOf(item).join(' '))
      return wanted.every((word) => text.includes(word))
    })
  }, [items, wordsOf, query])
  return { matches, search }
}

export function SearchBox({ onSearch }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const [text, setText] = useState('')

  function change(typed) {
    setText(typed)
    onSearch(typed)
  }

  return (
    <View style={styles.margin}>
      <View style={styles.box}>
        <Icon name="magnify" />
        <TextInput
          aria-label={t('common.search')}
          placeholder={t('common.search')}
          placeholderTextColor={colors.onSurfaceVariant}
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={change}
          style={styles.input}
        />
        {text !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => change('')} />}
      </View>
    </View>
  )
}

const makeStyles = ({ colors, fonts }) => ({
  margin: { ...READING_COLUMN, paddingHorizontal: step(2), paddingVertical: step(1) },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: step(1),
    paddingLeft: step(1.5),
    borderRadius: step(1),
    backgroundColor: colors.surfaceVariant
  },
  input: { ...fonts.default, fontSize: 16, flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, color: colors.onSurface }
})
