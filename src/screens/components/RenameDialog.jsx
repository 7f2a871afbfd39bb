import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { FormDialog } from './FormDialog.jsx'
import { useSubmittedForm } from './useSubmittedForm.js'
import { TextField } from '../../ui/index.js'

export function RenameDialog({ label, hint, name, rule, onRename, onClose }) {
  const { t } = useTranslation()
  const form = useSubmittedForm({
    schema: z.object({ name: rule }),
    defaultValues: { name },
    onSubmit: (values) => onRename(values.name).then(onClose)
  })
  return (
    <FormDialog form={form} title={label} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        hint={hint}
        autoFocus
        onSubmitEditing={() => form.submit()}
      />
    </FormDialog>
  )
}
