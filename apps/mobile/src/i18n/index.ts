import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Components call `useTranslation()`. Code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native draws strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
