import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { auth } from './en/auth';
import { brands } from './en/brands';
import { common } from './en/common';
import { currencies } from './en/currencies';
import { paywall } from './en/paywall';
import { pipeline } from './en/pipeline';
import { pitch } from './en/pitch';
import { profile } from './en/profile';
import { sparks } from './en/sparks';
import { win } from './en/win';

const translation = {
  auth,
  brands,
  common,
  currencies,
  paywall,
  pipeline,
  pitch,
  profile,
  sparks,
  win,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Where Hermes lacks `Intl.PluralRules`, i18next's built-in rule is the English one.
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
