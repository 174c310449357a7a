import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AREA_BY_ID } from '../../domain/areas.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { COUNTRY_NAMES, LANGUAGE_DETAILS } from '../locales/index.js';

const DAY = { day: 'numeric', month: 'short' };
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const DATE_STYLES = {
  weekday: { ...DAY, weekday: 'short' },
  year: { ...DAY, year: 'numeric' },
  time: TIME,
  dayAndTime: { ...DAY, ...TIME },
};

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function createFormatters(language, t) {
  const { locale } = LANGUAGE_DETAILS[language];
  const formatNumber = (value) => value.toLocaleString(locale);
  const formatGigabytes = (sizeGb) => `${formatNumber(sizeGb)} GB`;

  /** Formats an instant in the device's time zone. */
  function formatTimestamp(timestamp, style = 'dayAndTime') {
    return new Intl.DateTimeFormat(locale, DATE_STYLES[style]).format(new Date(timestamp));
  }

  /** Formats a YYYY-MM-DD date. Parsing and printing both use UTC, so the day cannot shift. */
  function formatDate(date, style = 'year') {
    return new Date(date).toLocaleDateString(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  }

  function formatAge(timestamp) {
    const ageMs = Date.now() - Date.parse(timestamp);
    if (ageMs < MINUTE_MS) return t('time.now');
    if (ageMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    if (ageMs < 7 * DAY_MS) return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    return formatTimestamp(timestamp, 'year');
  }

  function formatFullArea(areaId) {
    const { names, isInSeoul } = AREA_BY_ID[areaId];
    return isInSeoul ? t('areas.seoulDistrict', { district: names[language] }) : names[language];
  }

  return {
    formatNumber,
    formatTimestamp,
    formatDate,
    formatAge,
    formatGigabytes,
    formatFullArea,
    formatMoney: (amountKrw) => `₩${formatNumber(amountKrw)}`,
    formatArea: (areaId) => AREA_BY_ID[areaId].names[language],
    formatCountry: (countryCode) => COUNTRY_NAMES[language][countryCode],
  };
}

export function useFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(i18n.language, t), [i18n.language, t]);
}
