import { UNLIMITED } from '../../domain/plans.js';

export const CARRIERS = [
  { id: 'nuri', name: 'Nuri Mobile' },
  { id: 'hanul', name: 'Hanul Telecom' },
  { id: 'baro', name: 'Baro Mobile' },
];

// Columns: carrier, name, monthly price, GB, minutes, contract months, fee, takes a passport.
const PLAN_ROWS = [
  ['nuri', 'Welcome 15', 29_700, 15, 300, 0, 5_500, true],
  ['nuri', 'Campus 30', 33_000, 30, UNLIMITED, 6, 0, false],
  ['nuri', 'Prepaid Unlimited', 58_000, UNLIMITED, 100, 0, 5_500, true],
  ['nuri', 'Starter 3', 12_100, 3, 100, 0, 0, true],
  ['hanul', 'Everyday Max', 49_500, UNLIMITED, 1_000, 12, 0, false],
  ['hanul', 'Everyday 50', 39_600, 50, UNLIMITED, 12, 7_700, false],
  ['hanul', 'Talk 10', 24_200, 10, UNLIMITED, 6, 7_700, false],
  ['hanul', '5G Infinite', 69_000, UNLIMITED, UNLIMITED, 24, 0, false],
  ['baro', 'Light 5', 16_500, 5, 200, 0, 3_300, true],
  ['baro', 'Mini', 8_800, 1.5, 60, 0, 3_300, false],
  ['baro', 'Smart 20', 27_500, 20, 500, 12, 0, false],
  ['baro', 'Data 100', 42_900, 100, 100, 0, 3_300, true],
];

export const PLANS = PLAN_ROWS.map(
  ([carrierId, name, monthlyKrw, dataGb, voiceMin, contractMonths, feeKrw, passportOk]) => ({
    id: `${carrierId}-${name.toLowerCase().replaceAll(' ', '-')}`,
    carrierId,
    name,
    monthlyKrw,
    dataGb,
    voiceMin,
    contractMonths,
    activationFeeKrw: feeKrw,
    passportOk,
    active: true,
  }),
);

export const PICKUP_POINTS = [
  {
    id: 'incheon-t1',
    kind: 'airport',
    name: 'Incheon Airport',
    terminal: '1',
    address: '272 Gonghang-ro, Incheon',
    directions: 'Dochak desk, arrivals hall 1F, next to Exit 5',
    opensAt: '06:00',
    closesAt: '22:00',
    active: true,
  },
  {
    id: 'incheon-t2',
    kind: 'airport',
    name: 'Incheon Airport',
    terminal: '2',
    address: '446 Je2terminal-daero, Incheon',
    directions: 'Dochak desk, arrivals hall 1F, between Exits 2 and 3',
    opensAt: '07:00',
    closesAt: '21:00',
    active: true,
  },
  {
    id: 'hongdae',
    kind: 'store',
    name: 'Hongdae store',
    terminal: null,
    address: '2F, 999 Yanghwa-ro, Mapo-gu, Seoul',
    directions: 'Hongik Univ. Station Exit 9, two minutes straight ahead',
    opensAt: '10:00',
    closesAt: '20:00',
    active: true,
  },
  {
    id: 'seomyeon',
    kind: 'store',
    name: 'Busan Seomyeon store',
    terminal: null,
    address: '1F, 999 Seojeon-ro, Busanjin-gu, Busan',
    directions: 'Seomyeon Station Exit 8, beside the pharmacy',
    opensAt: '10:00',
    closesAt: '19:00',
    active: true,
  },
];

// Most popular first.
const BASE_PRICE_PER_GB_BY_COUNTRY = {
  JP: 2_500,
  VN: 1_900,
  TH: 2_000,
  CN: 2_400,
  US: 3_400,
  TW: 2_300,
  PH: 2_600,
  SG: 2_200,
  ID: 2_400,
  MN: 3_900,
  UZ: 3_600,
  NP: 4_200,
  AU: 3_100,
  DE: 2_800,
  FR: 2_800,
};

const PACKAGE_SIZES = [
  { dataGb: 3, days: 5, priceFactor: 1.12 },
  { dataGb: 5, days: 7, priceFactor: 1 },
  { dataGb: 10, days: 15, priceFactor: 0.88 },
  { dataGb: 20, days: 30, priceFactor: 0.72 },
];

export const ESIM_PACKAGES = Object.entries(BASE_PRICE_PER_GB_BY_COUNTRY).flatMap(
  ([countryCode, pricePerGb], index, countries) =>
    PACKAGE_SIZES.map(({ dataGb, days, priceFactor }) => ({
      id: `${countryCode.toLowerCase()}-${dataGb}gb-${days}d`,
      countryCode,
      dataGb,
      days,
      priceKrw: Math.round((pricePerGb * dataGb * priceFactor) / 100) * 100,
      active: true,
      soldCount: (countries.length - index) * 10,
    })),
);
