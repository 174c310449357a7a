import { LANGUAGES } from '../../../domain/languages.js';

const WEEKDAYS = { ko: '월–금', en: 'Mon–Fri', vi: 'T2–T6', ja: '月〜金', zh: '周一至周五' };
const WEEKEND = { ko: '토–일', en: 'Sat–Sun', vi: 'T7–CN', ja: '土・日', zh: '周六、周日' };
const TWO_DAYS = { ko: '화·목', en: 'Tue, Thu', vi: 'T3, T5', ja: '火・木', zh: '周二、周四' };
const LONG_WEEKEND = { ko: '금–일', en: 'Fri–Sun', vi: 'T6–CN', ja: '金〜日', zh: '周五至周日' };

function createSchedule(days, hours) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, `${days[language]} ${hours}`]));
}

export const SCHEDULES = {
  weekdayMorning: createSchedule(WEEKDAYS, '07:00–12:00'),
  weekdayLunch: createSchedule(WEEKDAYS, '11:00–14:00'),
  weekdayEvening: createSchedule(WEEKDAYS, '17:00–22:00'),
  twoAfternoons: createSchedule(TWO_DAYS, '13:00–18:00'),
  twoEvenings: createSchedule(TWO_DAYS, '18:00–22:00'),
  weekendDay: createSchedule(WEEKEND, '09:00–15:00'),
  weekendEvening: createSchedule(LONG_WEEKEND, '17:30–22:30'),
  weekendNight: createSchedule(WEEKEND, '23:00–07:00'),
};
