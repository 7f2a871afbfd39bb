import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HEIGHT_UNITS } from '@mastline/core'

import { useStyles } from '../../../styles/index.js'
import { Button, ChoiceDialog, Spread, Stack, Text } from '../../../ui/index.js'
import { columnName, withColumn } from '../columns.js'

/** For each topic: what to ask, the possible answers, and the options that an answer sets. */
const TOPICS = {
  column: ({ question: { field, guess, message }, preview, options }, t) => ({
    text: message,
    choices: [
      ...preview.columns.map((column) => ({
        value: column.index,
        label: columnName(column, t),
        detail: column.sample
      })),
      ...(guess === null ? [] : [{ value: null, label: t('common.none') }])
    ],
    optionsFor: (index) => ({
      columns: index === null ? withColumn(options.columns, guess, null) : withColumn(options.columns, index, field)
    })
  }),
  heightUnit: (_props, t) => ({
    text: t('imports.askHeightUnit'),
    choices: HEIGHT_UNITS.map((value) => ({ value, label: t(`heightUnits.${value}`) })),
    optionsFor: (heightUnit) => ({ heightUnit })
  }),
  phoneCountry: ({ question, preview }, t) => ({
    text: t('imports.askCountry', { sample: question.sample }),
    choices: [{ value: null, label: t('imports.noCountry') }, ...preview.countries],
    optionsFor: (phoneCountry) => ({ phoneCountry })
  })
}

export function Question(props) {
  const { question, onOptions } = props
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const [isChoosing, setChoosing] = useState(false)
  const { text, choices, optionsFor } = TOPICS[question.topic](props, t)

  const answer = (value) => onOptions(optionsFor(value))
  const offered =
    choices.length <= 2 ? choices : choices.filter(({ value }) => value !== null && value === question.guess)

  return (
    <Stack isInset role="group" aria-label={text} style={styles.card}>
      <Text variant="titleMedium" color="onWarningContainer">
        {text}
      </Text>
      <Spread>
        {offered.map(({ value, label }) => (
          <Button key={label} label={label} onPress={() => answer(value)} />
        ))}
        {offered.length < choices.length && (
          <Button
            kind="outlined"
            color="onWarningContainer"
            label={offered.length > 0 ? t('imports.another') : t('imports.choose')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Spread>
      {isChoosing && (
        <ChoiceDialog
          title={t('imports.choose')}
          options={choices}
          onChoose={answer}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  )
}

const makeStyles = ({ colors }) => ({ card: { backgroundColor: colors.warningContainer } })
