import { icons as ionicons } from '@iconify-json/ion';

import { ADMIN_LANGUAGES, getTranslator } from './locales/index.js';
import { buildUrl } from './urls.js';
import { formatPhone } from '../../domain/phone.js';
import { UNLIMITED } from '../../domain/plans.js';

const LOCALE_BY_LANGUAGE = { ko: 'ko-KR', en: 'en-GB' };

function renderIcon(name) {
  const viewBox = `0 0 ${ionicons.width} ${ionicons.height}`;
  return `<svg class="icon" viewBox="${viewBox}" aria-hidden="true">${ionicons.icons[name].body}</svg>`;
}

function createFormatters(locale, t) {
  const numbers = new Intl.NumberFormat(locale);
  const countries = new Intl.DisplayNames(locale, { type: 'region' });
  const languages = new Intl.DisplayNames(locale, { type: 'language' });

  // A YYYY-MM-DD string parses as midnight UTC, which is the same day in Seoul.
  function createDateFormatter(options) {
    const dayOptions = { timeZone: 'Asia/Seoul', month: 'short', day: 'numeric' };
    const formatter = new Intl.DateTimeFormat(locale, { ...dayOptions, ...options });
    return (value) => formatter.format(new Date(value));
  }
  const timeOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

  const formatTerminal = (terminal) =>
    /^\d+$/.test(terminal) ? t('common.terminal', { terminal }) : terminal;

  return {
    number: (value) => numbers.format(value),
    money: (amountKrw) => `₩${numbers.format(amountKrw)}`,
    allowance: (value) => (value === UNLIMITED ? t('common.unlimited') : numbers.format(value)),
    country: (code) => countries.of(code),
    language: (code) => languages.of(code),
    phone: formatPhone,
    day: createDateFormatter({ weekday: 'short' }),
    date: createDateFormatter({ year: 'numeric' }),
    time: createDateFormatter(timeOptions),
    fullTime: createDateFormatter({ year: 'numeric', ...timeOptions }),
    pickupPoint: ({ name, terminal }) =>
      terminal ? `${name} · ${formatTerminal(terminal)}` : name,
  };
}

function createViewHelpers(language) {
  const t = getTranslator(language);
  return { t, format: createFormatters(LOCALE_BY_LANGUAGE[language], t), renderIcon, buildUrl };
}

/** Every template can use these by name. */
export const VIEW_HELPERS_BY_LANGUAGE = Object.fromEntries(
  ADMIN_LANGUAGES.map((language) => [language, createViewHelpers(language)]),
);
