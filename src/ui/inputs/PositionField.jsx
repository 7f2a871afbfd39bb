import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { attempt, spellPosition } from '@mastline/core'

import { positionEntry, readPositionEntry, withTyped } from './positionEntry.js'
import { FieldNote, TextBox, VERBATIM } from './TextBox.jsx'
import { step } from '../../styles/index.js'
import { Fill } from '../Layout.jsx'
import { Notice } from '../Notice.jsx'

// Number pads can lack a minus key.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' })

export function PositionField({ control, name, onSubmitEditing }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const { value: position, error } = attempt(() => readPositionEntry(field.value))
  const refusal = fieldState.error && error?.message
  const suggestion = error?.suggestion

  const box = (axis) => (
    <Fill>
      <TextBox
        {...VERBATIM}
        ref={axis === 'lat' ? field.ref : undefined}
        label={t(`inputs.axis.${axis}`)}
        keyboardType={KEYBOARD}
        value={field.value[axis]}
        onChangeText={(text) => field.onChange(withTyped(field.value, axis, text))}
        onSubmitEditing={onSubmitEditing}
        isInvalid={Boolean(refusal)}
      />
    </Fill>
  )

  return (
    <View style={styles.field}>
      <View>
        <View style={styles.pair}>
          {box('lat')}
          {box('lon')}
        </View>
        <FieldNote
          error={refusal}
          hint={position ? t('inputs.readAs', { position: spellPosition(position) }) : t('inputs.positionHint')}
        />
      </View>
      {position?.isViewCentre && <Notice tone="warning" text={t('inputs.viewCentre')} />}
      {suggestion && (
        <Notice
          tone="warning"
          text={t('inputs.swapOffer', { position: spellPosition(suggestion) })}
          action={{ label: t('inputs.swap'), onPress: () => field.onChange(positionEntry(suggestion)) }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: step(1) }, pair: { flexDirection: 'row', gap: step(1) } })
