import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { errorText } from './errorText.js'
import { usePrompts } from '../../ui/index.js'

/** `[run, isBusy]` for work that a button starts. A second press is ignored while it runs, and a failure is shown. */
export function useAction(work) {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const [isBusy, setBusy] = useState(false)
  // Two taps can land before the next render.
  const isRunning = useRef(false)

  async function run(...given) {
    if (isRunning.current) return
    isRunning.current = true
    setBusy(true)
    try {
      await work(...given)
    } catch (error) {
      ask({ title: t('errors.notDone'), text: errorText(error, t) })
    } finally {
      isRunning.current = false
      setBusy(false)
    }
  }
  return [run, isBusy]
}
