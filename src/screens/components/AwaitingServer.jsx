import { useTranslation } from 'react-i18next'

import { errorText } from './errorText.js'
import { Button, EmptyState, Loading } from '../../ui/index.js'

/** What to show while a query has no data: a spinner, or why it failed. */
export function AwaitingServer({ query: { error, isFetching, refetch } }) {
  const { t } = useTranslation()
  if (!error) return <Loading />
  return (
    <EmptyState icon="cloud-off-outline" title={t('errors.notLoaded')} text={errorText(error, t)}>
      <Button label={t('common.tryAgain')} isBusy={isFetching} onPress={() => refetch()} />
    </EmptyState>
  )
}
