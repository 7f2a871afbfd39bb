import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { Button } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { ChoiceRow, Row } from './Row.jsx'
import { SearchBox, useSearch } from './SearchBox.jsx'
import { step } from '../styles/index.js'

const SEARCHED_ABOVE = 12

const wordsOf = ({ label, detail }) => [label, detail]

function OptionsDialog({ title, options, role, isChosen, onPress, closeLabel, onClose }) {
  const { matches, search } = useSearch(options, wordsOf)
  return (
    <Dialog title={title} onClose={onClose} actions={<Button kind="text" label={closeLabel} onPress={onClose} />}>
      {options.length > SEARCHED_ABOVE && <SearchBox onSearch={search} />}
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { value, label, detail } }) => (
          <ChoiceRow
            role={role}
            title={label}
            detail={detail}
            isChosen={isChosen(value)}
            onPress={() => onPress(value)}
            style={styles.option}
          />
        )}
      />
    </Dialog>
  )
}

/** Picks one of `options`, each `{ value, label, detail }`, and closes. */
export function ChoiceDialog({ value, onChoose, ...dialog }) {
  const { t } = useTranslation()
  function choose(chosen) {
    dialog.onClose()
    onChoose(chosen)
  }
  return (
    <OptionsDialog
      {...dialog}
      role="radio"
      isChosen={(option) => option === value}
      onPress={choose}
      closeLabel={t('common.cancel')}
    />
  )
}

export function ChecklistDialog({ values, onToggle, ...dialog }) {
  const { t } = useTranslation()
  return (
    <OptionsDialog
      {...dialog}
      role="checkbox"
      isChosen={(option) => values.includes(option)}
      onPress={onToggle}
      closeLabel={t('common.done')}
    />
  )
}

/** A few things to do, each given as a Row's props. */
export function MenuDialog({ title, items, onClose }) {
  const { t } = useTranslation()
  function choose({ onPress }) {
    onClose()
    onPress()
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button kind="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <FlatList
        data={items}
        renderItem={({ item }) => <Row {...item} onPress={() => choose(item)} style={styles.option} />}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  option: { minHeight: step(6.5), paddingHorizontal: step(3), borderBottomWidth: 0 }
})
