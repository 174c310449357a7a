import { getSeoulDate } from './dates.js';

const MINIMUM_WAGE_KRW_BY_YEAR = { 2025: 10_030, 2026: 10_320, 2027: 10_700 };
const LATEST_YEAR = Math.max(...Object.keys(MINIMUM_WAGE_KRW_BY_YEAR).map(Number));

export function getWageYear(now) {
  return Number(getSeoulDate(now).slice(0, 4));
}

export function hasMinimumWageForYear(year) {
  return year in MINIMUM_WAGE_KRW_BY_YEAR;
}

/** The latest known wage carries forward into years that the table lacks. */
export function getMinimumWageKrw(now) {
  return MINIMUM_WAGE_KRW_BY_YEAR[getWageYear(now)] ?? MINIMUM_WAGE_KRW_BY_YEAR[LATEST_YEAR];
}
