import { createInstance } from 'i18next';

import en from './en.js';
import ja from './ja.js';
import ko from './ko.js';
import vi from './vi.js';
import zh from './zh.js';
import { DEFAULT_LANGUAGE } from '../../domain/languages.js';
import { VALIDATION_MESSAGES } from '../../domain/locales/index.js';

export const SERVER_MESSAGES = { ko, en, vi, ja, zh };

const resources = Object.fromEntries(
  Object.entries(SERVER_MESSAGES).map(([language, messages]) => [
    language,
    { translation: { ...messages, validation: VALIDATION_MESSAGES[language] } },
  ]),
);

const i18n = createInstance();
// The result is plain text. Templates escape it where it enters HTML.
await i18n.init({ resources, lng: DEFAULT_LANGUAGE, interpolation: { escapeValue: false } });

export function getText(language, key, variables = {}) {
  return i18n.t(key, { lng: language, replace: variables });
}

export function hasText(key) {
  return i18n.exists(key);
}
