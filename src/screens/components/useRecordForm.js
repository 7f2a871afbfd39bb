import { useTranslation } from 'react-i18next'

import { useAction } from './useAction.js'
import { useHeader } from './useHeader.jsx'
import { useLeaveGuard } from './useLeaveGuard.js'
import { useRecordEditor } from './useRecordEditor.js'
import { useSubmittedForm } from './useSubmittedForm.js'
import { usePrompts } from '../../ui/index.js'

export const ADD_ANOTHER = 'addAnother'

/**
 * The form of one site, unit or recipient, with its header and its guard against leaving.
 * `valuesOf(record)` fills it; `review(values, editor)` gives the record to save, or null to go on editing.
 */
export function useRecordForm({ kind, recordId, schema, valuesOf, review = (values) => values }) {
  const { t } = useTranslation()
  const { toast } = usePrompts()
  const editor = useRecordEditor(kind, recordId)

  const form = useSubmittedForm({
    schema,
    defaultValues: valuesOf(editor.base),
    async onSubmit(values, intent) {
      const record = await review(values, editor)
      if (!record) return
      await editor.save(record)
      if (intent !== ADD_ANOTHER) return leave()
      form.setFocus('name')
      form.reset(valuesOf(null), { keepFieldsRef: true })
      toast(t('common.savedName', { name: record.name }))
    }
  })
  const leave = useLeaveGuard(form.isDirty)

  const [remove] = useAction(async () => {
    if (await editor.remove(t(`records.${kind}.deleteText`))) leave()
  })
  useHeader({
    title: editor.base ? t(`records.${kind}.edit`) : t(`records.${kind}.add`),
    action: editor.base && { icon: 'delete-outline', label: t('common.delete'), onPress: remove }
  })

  return { ...form, base: editor.base }
}
