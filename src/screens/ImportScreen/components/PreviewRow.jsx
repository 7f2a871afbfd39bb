import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatHeight, formatPhone, formatPosition, spellPosition } from '@mastline/core'

import { step } from '../../../styles/index.js'
import { Button, Caption, ChoiceRow, dotted, Row, Warning } from '../../../ui/index.js'

const SHOWN_FIELDS = {
  sites: ['position', 'antennaHeightM', 'operatorName', 'operatorPhone', 'recipientEmails'],
  units: ['mastHeightM'],
  recipients: ['email', 'label']
}

const UNTICKABLE = {
  same: { icon: 'equal' },
  refuse: { icon: 'close-circle-outline', iconColor: 'error' }
}

export function PreviewRow({ kind, row, heightUnit, isTicked, onToggle, onFix }) {
  const { t } = useTranslation()

  const { line, action, label, record, changes, problems, suggestion } = row

  function valueText(field, value) {
    if (typeof value === 'boolean') return value ? t('common.yes') : t('common.no')
    if (value === null) return ''
    if (field === 'position') return formatPosition(value)
    if (field === 'operatorPhone') return formatPhone(value)
    return field.endsWith('HeightM') ? formatHeight(value, heightUnit) : [value].flat().join(', ')
  }
  const changeText = ({ field, from, to }) =>
    t('imports.change', {
      field: t(`fields.${field}`),
      from: valueText(field, from) || t('imports.blank'),
      to: valueText(field, to) || t('imports.blank')
    })

  const values =
    action === 'add'
      ? SHOWN_FIELDS[kind].map((field) => valueText(field, field === 'position' ? record : record[field]))
      : []
  const summary = dotted(...values.filter((value) => value !== label))
  const [Frame, frame] = UNTICKABLE[action]
    ? [Row, UNTICKABLE[action]]
    : [ChoiceRow, { role: 'checkbox', isChosen: isTicked, onPress: onToggle }]

  return (
    <>
      <Frame
        {...frame}
        style={suggestion && styles.aboveFix}
        title={label || t('imports.unnamed')}
        detail={dotted(t(`imports.actions.${action}`), t('imports.line', { line }))}
      >
        {summary !== '' && <Caption>{summary}</Caption>}
        {changes.map((change) => (
          <Caption key={change.field} color="onSurface">
            {changeText(change)}
          </Caption>
        ))}
        {problems.map(({ message }) => (
          <Warning key={message} text={message} color={action === 'refuse' ? 'error' : 'warning'} />
        ))}
      </Frame>
      {suggestion && (
        <Button
          kind="tonal"
          label={t('imports.useFix', { position: spellPosition(suggestion) })}
          onPress={onFix}
          style={styles.fix}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  aboveFix: { borderBottomWidth: 0 },
  fix: { marginLeft: step(7), marginRight: step(2), marginBottom: step(1) }
})
