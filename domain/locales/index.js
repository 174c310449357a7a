import en from './en.js';
import ja from './ja.js';
import ko from './ko.js';
import vi from './vi.js';
import zh from './zh.js';

/** Field messages in i18next syntax, so that forms and API errors use the same words. */
export const VALIDATION_MESSAGES = { ko, en, vi, ja, zh };
