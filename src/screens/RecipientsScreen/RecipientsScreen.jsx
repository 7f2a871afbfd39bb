import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useStationData } from '../../store/index.js'
import { dotted, Row } from '../../ui/index.js'
import { sortedByName } from '../components/byName.js'
import { RecordList } from '../components/RecordList.jsx'

const wordsOf = ({ label, email }) => [label, email]

export function RecipientsScreen({ navigation }) {
  const { t } = useTranslation()
  const { recipients } = useStationData()
  const sorted = useMemo(() => sortedByName(recipients, ({ label, email }) => label || email), [recipients])

  return (
    <RecordList
      kind="recipients"
      records={sorted}
      wordsOf={wordsOf}
      onAdd={() => navigation.navigate('PasteList', { kind: 'recipients' })}
      renderItem={({ id, label, email, isDefault }) => (
        <Row
          title={label || email}
          detail={dotted(label && email, isDefault && t('fields.isDefault'))}
          onPress={() => navigation.navigate('RecipientForm', { id })}
        />
      )}
    />
  )
}
