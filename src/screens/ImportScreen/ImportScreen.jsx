import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Preview } from './components/Preview.jsx'
import { SourceStep } from './components/SourceStep.jsx'
import { useHeader } from '../components/useHeader.jsx'
import { useLeaveGuard } from '../components/useLeaveGuard.js'

export function ImportScreen({ route }) {
  const { kind } = route.params
  const { t } = useTranslation()
  const [cells, setCells] = useState('')
  const [source, setSource] = useState(null)
  const leave = useLeaveGuard(cells !== '' || source !== null)
  const startOver = () => setSource(null)
  useHeader({
    title: t(`imports.titles.${kind}`),
    action: source && { icon: 'restart', label: t('imports.startOver'), onPress: startOver }
  })

  if (!source) return <SourceStep kind={kind} cells={cells} onCellsChange={setCells} onSource={setSource} />
  return <Preview kind={kind} source={source} onStartOver={startOver} onSaved={leave} />
}
