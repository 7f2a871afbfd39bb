import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { errorText } from './errorText.js'
import { useAction } from './useAction.js'

/**
 * A react-hook-form form, with `submit(intent)`, `isBusy`, `isDirty` and `failure`.
 * When `onSubmit(values, intent)` throws, what was typed stays, and the error goes by its field or into `failure`.
 */
export function useSubmittedForm({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation()
  const form = useForm({ resolver: zodResolver(schema), defaultValues })

  const [submit, isBusy] = useAction((intent) =>
    form.handleSubmit(async (values) => {
      try {
        await onSubmit(values, intent)
      } catch (error) {
        const field = Object.keys(error.fields ?? {}).find((name) => name in values)
        form.setError(field ?? 'root', { message: error.fields?.[field] ?? errorText(error, t) })
      }
    })()
  )

  const { isDirty, errors } = form.formState
  return { ...form, submit, isBusy, isDirty, failure: errors.root?.message }
}
