import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  // React renders the result as text, so HTML escaping would only corrupt food names.
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
