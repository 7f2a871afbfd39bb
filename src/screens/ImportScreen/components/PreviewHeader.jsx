import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PreviewMap } from './PreviewMap.jsx'
import { Question } from './Question.jsx'
import { ReadingRows } from './ReadingRows.jsx'
import { dotted, Icon, Notice, Row, SectionHeading, Stack } from '../../../ui/index.js'

const ACTIONS = ['add', 'update', 'same', 'refuse']

export function PreviewHeader({ kind, preview, options, onOptions }) {
  const { t } = useTranslation()
  const [isReadingShown, setReadingShown] = useState(false)
  const { rows, columns, questions } = preview

  const tally = ACTIONS.map((action) => {
    const total = rows.filter((row) => row.action === action).length
    return total > 0 && t(`imports.tally.${action}`, { total })
  })
  const fixable = rows.filter(({ suggestion }) => suggestion).length

  return (
    <>
      {questions.length > 0 && (
        <Question question={questions[0]} preview={preview} options={options} onOptions={onOptions} />
      )}
      {kind === 'sites' && <PreviewMap rows={rows} />}
      {columns.length > 0 && (
        <Row
          icon="table-cog"
          title={t('imports.columns')}
          detail={dotted(
            preview.sheets.length > 1 && preview.sheet,
            t('imports.columnsUsed', { used: columns.filter(({ field }) => field).length, total: columns.length })
          )}
          end={<Icon name={isReadingShown ? 'chevron-up' : 'chevron-down'} />}
          aria-expanded={isReadingShown}
          onPress={() => setReadingShown(!isReadingShown)}
        />
      )}
      {isReadingShown && <ReadingRows preview={preview} options={options} onOptions={onOptions} />}
      {fixable > 1 && (
        <Stack isInset>
          <Notice
            tone="warning"
            text={t('imports.fixAllText', { total: fixable })}
            action={{ label: t('imports.fixAll'), onPress: () => onOptions({ fixAll: true }) }}
          />
        </Stack>
      )}
      <SectionHeading title={dotted(...tally) || t('imports.noRows')} />
    </>
  )
}
