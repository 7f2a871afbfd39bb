import licences from '../../../assets/licences.json'
import { dotted, List, Page, Row, usePrompts } from '../../ui/index.js'

const ITEMS = licences.map((item) => ({ ...item, id: item.name }))

export function LicencesScreen() {
  const { ask } = usePrompts()
  return (
    <Page>
      <List
        items={ITEMS}
        renderItem={({ name, version, licence, text }) => (
          <Row title={name} detail={dotted(version, licence)} onPress={() => ask({ title: name, text })} />
        )}
      />
    </Page>
  )
}
