// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { translationBundles } from '../locales/en';

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

// Each feature's bundle adds its own codes to "errors" and "fieldErrors".
const isDeepMerge = true;
for (const bundle of translationBundles) {
  i18next.addResourceBundle('en', 'translation', bundle, isDeepMerge);
}
