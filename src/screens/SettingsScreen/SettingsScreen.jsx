import { useTranslation } from 'react-i18next'

import { DISTANCE_UNITS } from '@mastline/core'

import { AccountRows } from './components/AccountRows.jsx'
import { StationRows } from './components/StationRows.jsx'
import { version } from '../../../package.json'
import { useChangeSettings, useSettings, useStationData } from '../../store/index.js'
import { Page, PickerRow, Row, Scroll, SectionHeading } from '../../ui/index.js'
import { SignInAgainNotice } from '../components/SignInAgainNotice.jsx'

const THEME_CHOICES = ['system', 'light', 'dark']

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const settings = useSettings()
  const changeSettings = useChangeSettings()
  const isStationOpen = Boolean(useStationData())

  const choiceOf = (name, values) => ({
    title: t(`settings.choices.${name}.title`),
    options: values.map((value) => ({ value, label: t(`settings.choices.${name}.${value}`) })),
    value: settings[name],
    onChoose: (value) => changeSettings({ [name]: value })
  })

  return (
    <Page>
      <Scroll>
        <SignInAgainNotice />
        <SectionHeading title={t('settings.display')} />
        <PickerRow icon="ruler" {...choiceOf('distanceUnit', DISTANCE_UNITS)} />
        <PickerRow icon="theme-light-dark" {...choiceOf('theme', THEME_CHOICES)} />
        {isStationOpen && <StationRows />}
        <AccountRows />
        <SectionHeading title={t('settings.about')} />
        <Row icon="information-outline" title={t('settings.version')} detail={version} />
        <Row icon="license" title={t('screens.Licences')} onPress={() => navigation.navigate('Licences')} />
      </Scroll>
    </Page>
  )
}
