import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { foldName, InputError, parseUnitNames, typedAs } from '@mastline/core'

import { useDevice } from '../../device/DeviceContext.js'
import { useStationData, useStationSync } from '../../store/index.js'
import {
  CheckField,
  emailListEntry,
  EmailListField,
  readEmailListEntry,
  TextField,
  usePrompts
} from '../../ui/index.js'
import { FormPage } from '../components/FormPage.jsx'
import { useHeader } from '../components/useHeader.jsx'
import { useLeaveGuard } from '../components/useLeaveGuard.js'
import { useSubmittedForm } from '../components/useSubmittedForm.js'

function readUnits(text) {
  const { names, problems } = parseUnitNames(text)
  if (problems.length > 0) throw InputError.forList(problems)
  return names.map((name) => ({ name }))
}

const LinesField = (props) => <TextField {...props} multiline isTall />

const KINDS = {
  units: { Field: LinesField, blank: '', read: readUnits, keyOf: ({ name }) => foldName(name) },
  recipients: {
    Field: EmailListField,
    blank: emailListEntry([]),
    read: readEmailListEntry,
    keyOf: ({ email }) => email
  }
}

/** Adds one or many units or recipients, skipping those that the station has. */
export function PasteListScreen({ route }) {
  const { kind } = route.params
  const { Field, blank, read, keyOf } = KINDS[kind]
  const { t } = useTranslation()
  const { randomId } = useDevice()
  const { toast } = usePrompts()
  const { saveMany } = useStationSync()
  const existing = useStationData()[kind]
  // An entry keeps its id across tries, so that a retry cannot add it twice.
  const [ids] = useState(new Map())

  function withId(record) {
    if (!ids.has(keyOf(record))) ids.set(keyOf(record), randomId())
    return { ...record, id: ids.get(keyOf(record)) }
  }

  const form = useSubmittedForm({
    schema: z.object({
      pasted: typedAs(read, z.array(z.any()).min(1, t(`paste.${kind}.missing`))),
      isDefault: z.boolean()
    }),
    defaultValues: { pasted: blank, isDefault: false },
    async onSubmit({ pasted, isDefault }) {
      const held = new Set(existing.map(keyOf))
      const rows = pasted.filter((record) => !held.has(keyOf(record))).map((record) => withId({ ...record, isDefault }))
      if (rows.length > 0) await saveMany(kind, rows)
      const skipped = pasted.length - rows.length
      toast(
        [
          t(`paste.${kind}.added`, { count: rows.length }),
          skipped > 0 ? t('paste.skipped', { count: skipped }) : ''
        ].join(' ')
      )
      leave()
    }
  })
  const leave = useLeaveGuard(form.isDirty)
  useHeader({ title: t(`paste.${kind}.title`) })

  return (
    <FormPage form={form} submitLabel={t('common.add')}>
      <Field control={form.control} name="pasted" label={t(`paste.${kind}.label`)} hint={t(`paste.${kind}.hint`)} />
      {kind === 'recipients' && (
        <CheckField
          control={form.control}
          name="isDefault"
          label={t('fields.isDefault')}
          hint={t('recipients.defaultHint')}
        />
      )}
    </FormPage>
  )
}
