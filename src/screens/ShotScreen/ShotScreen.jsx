import { useTranslation } from 'react-i18next'

import { useShots } from '../../store/index.js'
import { EmptyState, Page, Scroll } from '../../ui/index.js'
import { ShotEntry } from '../components/ShotEntry.jsx'

export function ShotScreen({ navigation, route }) {
  const { t } = useTranslation()
  const shot = useShots()?.find(({ id }) => id === route.params.id)
  return (
    <Page>
      <Scroll>
        {shot ? (
          <ShotEntry shot={shot} onDeleted={() => navigation.goBack()} />
        ) : (
          <EmptyState icon="delete-outline" title={t('shots.gone')} />
        )}
      </Scroll>
    </Page>
  )
}
