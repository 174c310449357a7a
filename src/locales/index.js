import { createInstance } from 'i18next';

import countriesEn from './countries/en.js';
import countriesJa from './countries/ja.js';
import countriesKo from './countries/ko.js';
import countriesVi from './countries/vi.js';
import countriesZh from './countries/zh.js';
import en from './en.js';
import ja from './ja.js';
import ko from './ko.js';
import vi from './vi.js';
import zh from './zh.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../domain/languages.js';
import { VALIDATION_MESSAGES } from '../../domain/locales/index.js';

export const MESSAGES = { ko, en, vi, ja, zh };

export const COUNTRY_NAMES = {
  ko: countriesKo,
  en: countriesEn,
  vi: countriesVi,
  ja: countriesJa,
  zh: countriesZh,
};

export const LANGUAGE_DETAILS = {
  ko: { nativeName: '한국어', glyph: '가', locale: 'ko-KR' },
  en: { nativeName: 'English', glyph: 'A', locale: 'en-GB' },
  vi: { nativeName: 'Tiếng Việt', glyph: 'Ă', locale: 'vi-VN' },
  ja: { nativeName: '日本語', glyph: 'あ', locale: 'ja-JP' },
  zh: { nativeName: '中文', glyph: '文', locale: 'zh-CN' },
};

export function createI18n() {
  const resources = LANGUAGES.map((language) => [
    language,
    { translation: { ...MESSAGES[language], validation: VALIDATION_MESSAGES[language] } },
  ]);
  const i18n = createInstance();
  i18n.init({
    resources: Object.fromEntries(resources),
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
