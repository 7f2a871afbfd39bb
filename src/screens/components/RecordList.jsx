import { useTranslation } from 'react-i18next'

import { AwaitingServer } from './AwaitingServer.jsx'
import { ImportButton } from './ImportButton.jsx'
import { KIND_ICONS } from './kindIcons.js'
import { usePullStatus, useStationData } from '../../store/index.js'
import { EmptyState, List, NoMatch, Page, SearchBox, useSearch } from '../../ui/index.js'

/** The searchable list of a station's sites, units or recipients. `arrange` may add headings to the matches. */
export function RecordList({ kind, records, wordsOf, arrange = (matches) => matches, renderItem, onAdd, emptyAction }) {
  const { t } = useTranslation()
  const { isDownloaded } = useStationData()
  const download = usePullStatus()
  const { matches, search } = useSearch(records, wordsOf)

  function empty() {
    if (records.length > 0) return <NoMatch />
    if (!isDownloaded) return <AwaitingServer query={download} />
    return (
      <EmptyState icon={KIND_ICONS[kind]} title={t(`records.${kind}.none`)} text={t(`records.${kind}.noneText`)}>
        {emptyAction}
        <ImportButton kind={kind} />
      </EmptyState>
    )
  }

  return (
    <Page>
      {records.length > 0 && <SearchBox onSearch={search} />}
      <List
        items={arrange(matches)}
        renderItem={renderItem}
        empty={empty()}
        action={{ icon: 'plus', label: t(`records.${kind}.add`), onPress: onAdd }}
      />
    </Page>
  )
}
