import { useTranslation } from 'react-i18next'

import { OutboxRow } from './components/OutboxRow.jsx'
import { useIsOnline, useOutbox } from '../../store/index.js'
import { EmptyState, List, Notice, Page, Stack } from '../../ui/index.js'
import { SignInAgainNotice } from '../components/SignInAgainNotice.jsx'

const newestFirst = (entries) => [...entries].reverse()

export function OutboxScreen() {
  const { t } = useTranslation()
  const entries = useOutbox(newestFirst)
  const isOnline = useIsOnline()

  const header = (
    <>
      <SignInAgainNotice />
      {!isOnline && (
        <Stack isInset>
          <Notice tone="warning" icon="cloud-off-outline" text={t('outbox.offlineText')} />
        </Stack>
      )}
    </>
  )

  return (
    <Page>
      <List
        items={entries}
        header={header}
        empty={<EmptyState icon="email-check-outline" title={t('outbox.empty')} text={t('outbox.emptyText')} />}
        renderItem={(entry) => <OutboxRow entry={entry} />}
      />
    </Page>
  )
}
