import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { InputError, parseRecipients } from '@mastline/core'

import { TextBox, VERBATIM } from './TextBox.jsx'
import { step, useStyles } from '../../styles/index.js'
import { IconButton } from '../Button.jsx'
import { ChecklistDialog } from '../ChoiceDialog.jsx'
import { Wrap } from '../Layout.jsx'
import { Caption, Text } from '../Text.jsx'

/** The field's value: the recipients taken so far, each `{ email, label }`, and the text still in the box. */
export const emailListEntry = (emails) => ({ taken: emails.map((email) => ({ email, label: '' })), text: '' })

function takeText({ taken, text }) {
  const { recipients, problems } = parseRecipients(text)
  const added = recipients.filter(({ email }) => !taken.some((other) => other.email === email))
  return { taken: [...taken, ...added], problems }
}

/** All the recipients, those still in the box included. Throws InputError if some of the text is unusable. */
export function readEmailListEntry(entry) {
  const { taken, problems } = takeText(entry)
  if (problems.length > 0) throw InputError.forList(problems)
  return taken
}

export const readEmails = (entry) => readEmailListEntry(entry).map(({ email }) => email)

/** `known` are the station's recipients, offered to pick from. */
export function EmailListField({ control, name, label, hint, known = [] }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { field, fieldState } = useController({ control, name })
  const [isPicking, setPicking] = useState(false)
  const { taken, text } = field.value
  const emails = taken.map(({ email }) => email)
  const waiting = takeText(field.value)

  function toggle(email) {
    const changed = emails.includes(email)
      ? taken.filter((other) => other.email !== email)
      : [...taken, { email, label: '' }]
    field.onChange({ taken: changed, text })
  }

  // Text with a problem stays whole in the box, to be corrected there.
  function settle() {
    if (waiting.problems.length === 0) field.onChange({ taken: waiting.taken, text: '' })
  }

  const readCount = waiting.taken.length - taken.length
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Caption>{label}</Caption>
      {taken.length > 0 && (
        <Wrap>
          {emails.map((email) => (
            <View key={email} style={styles.chip}>
              <Text variant="bodyMedium" style={styles.address}>
                {email}
              </Text>
              <IconButton icon="close" label={t('inputs.removeRecipient', { email })} onPress={() => toggle(email)} />
            </View>
          ))}
        </Wrap>
      )}
      <TextBox
        {...VERBATIM}
        ref={field.ref}
        label={t('inputs.addAddresses')}
        inputMode="email"
        multiline
        value={text}
        onChangeText={(typed) => field.onChange({ taken, text: typed })}
        onBlur={settle}
        error={fieldState.error?.message}
        hint={readCount > 0 ? t('inputs.addressesRead', { count: readCount }) : hint}
        end={
          known.length > 0 && (
            <IconButton
              icon="playlist-plus"
              color="primary"
              label={t('inputs.pickRecipients')}
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {isPicking && (
        <ChecklistDialog
          title={t('inputs.stationList')}
          options={known.map(({ email, label: title }) => ({
            value: email,
            label: title || email,
            detail: title && email
          }))}
          values={emails}
          onToggle={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  field: { gap: step(1) },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: step(2),
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: step(3.5)
  },
  address: { flexShrink: 1, minWidth: 0 }
})
