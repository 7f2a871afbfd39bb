import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useOutbox } from '../../store/index.js'
import { usePrompts } from '../../ui/index.js'

const settledMessages = (entries) =>
  entries.filter(({ type, status }) => type === 'message' && (status === 'sent' || status === 'failed'))

/** Tells the sender how each message ended, wherever in the app they are by then. */
export function DeliveryNews() {
  const { t } = useTranslation()
  const { ask, toast } = usePrompts()
  const settled = useOutbox(settledMessages)
  const told = useRef(settled)

  useEffect(() => {
    const news = settled.filter(({ id, status }) => !told.current.some((old) => old.id === id && old.status === status))
    told.current = settled
    for (const { status, rejected, lastError } of news) {
      if (status === 'failed') toast(t('outbox.failedNews', { cause: lastError }))
      else if (rejected.length === 0) toast(t('outbox.sentNews'))
      else ask({ title: t('outbox.partlySent'), text: t('outbox.rejected', { emails: rejected.join(', ') }) })
    }
  }, [settled, ask, toast, t])

  return null
}
