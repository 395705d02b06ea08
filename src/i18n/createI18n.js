// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import en from './en.json';
import ja from './ja.json';

/** @param {import('../services/schema').components['schemas']['Language']} language */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React renders interpolated values as text already.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
