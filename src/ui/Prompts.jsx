import { createContext, useContext, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { Button } from './Button.jsx'
import { Dialog, DialogBody } from './Dialog.jsx'
import { Text } from './Text.jsx'
import { READING_COLUMN, step } from '../styles/index.js'

const PromptsContext = createContext(null)

const readingTimeMs = (text) => 2000 + text.length * 50

/**
 * `ask({ title, text, answers, cancelLabel })` resolves with the `value` (true by default) of the answer pressed, or
 * with null. The rest of an answer is its button's props. `toast(text)` says something in passing.
 */
export const usePrompts = () => useContext(PromptsContext)

function Question({ title, text, answers = [], cancelLabel, onAnswer }) {
  const { t } = useTranslation()
  const cancel = () => onAnswer(null)
  const actions = (
    <>
      <Button
        kind="text"
        label={cancelLabel ?? (answers.length > 0 ? t('common.cancel') : t('common.ok'))}
        onPress={cancel}
      />
      {answers.map(({ value = true, ...button }) => (
        <Button key={button.label} {...button} onPress={() => onAnswer(value)} />
      ))}
    </>
  )
  return (
    <Dialog title={title} onClose={cancel} actions={actions}>
      <DialogBody>
        <Text>{text}</Text>
      </DialogBody>
    </Dialog>
  )
}

export function PromptsProvider({ children }) {
  const [questions, setQuestions] = useState([])
  const [toast, setToast] = useState(null)

  const prompts = useMemo(
    () => ({
      ask(question) {
        Keyboard.dismiss()
        return new Promise((resolve) => setQuestions((waiting) => [...waiting, { question, resolve }]))
      },
      toast: setToast
    }),
    []
  )

  function answer(value) {
    setQuestions((waiting) => waiting.filter((asked) => asked !== questions[0]))
    questions[0].resolve(value)
  }

  return (
    <PromptsContext value={prompts}>
      {children}
      {questions[0] && <Question {...questions[0].question} onAnswer={answer} />}
      {toast && (
        <Snackbar
          key={toast}
          visible
          duration={readingTimeMs(toast)}
          onDismiss={() => setToast(null)}
          pointerEvents="none"
          wrapperStyle={styles.aboveButtons}
        >
          {toast}
        </Snackbar>
      )}
    </PromptsContext>
  )
}

const styles = StyleSheet.create({ aboveButtons: { ...READING_COLUMN, bottom: step(9.5) } })
