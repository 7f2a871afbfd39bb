import { useTranslation } from 'react-i18next'

import { Button, EmptyState, Page, Scroll, ThemedRoot } from '../../ui/index.js'

export function CrashPanel({ error, resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <ThemedRoot choice="dark">
      <Page>
        <Scroll>
          <EmptyState
            icon="alert-circle-outline"
            title={t('crash.title')}
            text={t('crash.text', { cause: error.message })}
          >
            <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
          </EmptyState>
        </Scroll>
      </Page>
    </ThemedRoot>
  )
}
