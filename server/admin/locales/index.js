import { createInstance } from 'i18next';

import en from './en.js';
import ko from './ko.js';

export const ADMIN_MESSAGES = { ko, en };
export const ADMIN_LANGUAGES = Object.keys(ADMIN_MESSAGES);

const i18n = createInstance();
await i18n.init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: 'en',
  // Templates escape the finished text.
  interpolation: { escapeValue: false },
});

export function getTranslator(language) {
  return (key, variables = {}) => i18n.t(key, { lng: language, replace: variables });
}
