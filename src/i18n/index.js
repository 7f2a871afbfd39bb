// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'

import { createInstance } from 'i18next'

import account from './en/account.json'
import aim from './en/aim.json'
import common from './en/common.json'
import imports from './en/imports.json'
import shots from './en/shots.json'
import station from './en/station.json'

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...common, ...account, ...aim, ...station, ...imports, ...shots } } },
  initAsync: false,
  // React never reads text as markup, so escaping would only show entities.
  interpolation: { escapeValue: false }
})
