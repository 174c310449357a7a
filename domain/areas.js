// Centres: Statistics Korea SGIS, by way of vuski/admdongkor (CC BY 4.0).
// Columns: id, latitude, longitude, then the Korean, romanised, Japanese and Chinese names.
const SEOUL_DISTRICT_ROWS = [
  ['seoul-dobong', 37.666, 127.033, '도봉구', 'Dobong-gu', '道峰区', '道峰区'],
  ['seoul-dongdaemun', 37.584, 127.053, '동대문구', 'Dongdaemun-gu', '東大門区', '东大门区'],
  ['seoul-dongjak', 37.498, 126.952, '동작구', 'Dongjak-gu', '銅雀区', '铜雀区'],
  ['seoul-eunpyeong', 37.617, 126.926, '은평구', 'Eunpyeong-gu', '恩平区', '恩平区'],
  ['seoul-gangbuk', 37.647, 127.005, '강북구', 'Gangbuk-gu', '江北区', '江北区'],
  ['seoul-gangdong', 37.549, 127.147, '강동구', 'Gangdong-gu', '江東区', '江东区'],
  ['seoul-gangnam', 37.499, 127.057, '강남구', 'Gangnam-gu', '江南区', '江南区'],
  ['seoul-gangseo', 37.566, 126.821, '강서구', 'Gangseo-gu', '江西区', '江西区'],
  ['seoul-geumcheon', 37.459, 126.9, '금천구', 'Geumcheon-gu', '衿川区', '衿川区'],
  ['seoul-guro', 37.496, 126.854, '구로구', 'Guro-gu', '九老区', '九老区'],
  ['seoul-gwanak', 37.465, 126.951, '관악구', 'Gwanak-gu', '冠岳区', '冠岳区'],
  ['seoul-gwangjin', 37.549, 127.09, '광진구', 'Gwangjin-gu', '広津区', '广津区'],
  ['seoul-jongno', 37.599, 126.968, '종로구', 'Jongno-gu', '鍾路区', '钟路区'],
  ['seoul-jungnang', 37.595, 127.094, '중랑구', 'Jungnang-gu', '中浪区', '中浪区'],
  ['seoul-jung', 37.558, 126.993, '중구', 'Jung-gu', '中区', '中区'],
  ['seoul-mapo', 37.56, 126.901, '마포구', 'Mapo-gu', '麻浦区', '麻浦区'],
  ['seoul-nowon', 37.655, 127.071, '노원구', 'Nowon-gu', '蘆原区', '芦原区'],
  ['seoul-seocho', 37.479, 127.013, '서초구', 'Seocho-gu', '瑞草区', '瑞草区'],
  ['seoul-seodaemun', 37.582, 126.934, '서대문구', 'Seodaemun-gu', '西大門区', '西大门区'],
  ['seoul-seongbuk', 37.607, 127.027, '성북구', 'Seongbuk-gu', '城北区', '城北区'],
  ['seoul-seongdong', 37.551, 127.042, '성동구', 'Seongdong-gu', '城東区', '城东区'],
  ['seoul-songpa', 37.504, 127.107, '송파구', 'Songpa-gu', '松坡区', '松坡区'],
  ['seoul-yangcheon', 37.525, 126.854, '양천구', 'Yangcheon-gu', '陽川区', '阳川区'],
  ['seoul-yeongdeungpo', 37.517, 126.91, '영등포구', 'Yeongdeungpo-gu', '永登浦区', '永登浦区'],
  ['seoul-yongsan', 37.534, 126.982, '용산구', 'Yongsan-gu', '龍山区', '龙山区'],
];

const REGION_ROWS = [
  ['busan', 35.176, 129.047, '부산', 'Busan', '釜山', '釜山'],
  ['daegu', 35.828, 128.569, '대구', 'Daegu', '大邱', '大邱'],
  ['incheon', 37.477, 126.653, '인천', 'Incheon', '仁川', '仁川'],
  ['gwangju', 35.15, 126.841, '광주', 'Gwangju', '光州', '光州'],
  ['daejeon', 36.337, 127.397, '대전', 'Daejeon', '大田', '大田'],
  ['ulsan', 35.538, 129.275, '울산', 'Ulsan', '蔚山', '蔚山'],
  ['sejong', 36.505, 127.257, '세종', 'Sejong', '世宗', '世宗'],
  ['gyeonggi', 37.45, 127.464, '경기도', 'Gyeonggi', '京畿道', '京畿道'],
  ['gangwon', 37.864, 128.238, '강원', 'Gangwon', '江原道', '江原道'],
  ['chungbuk', 36.837, 127.71, '충북', 'Chungbuk', '忠清北道', '忠清北道'],
  ['chungnam', 36.554, 126.809, '충남', 'Chungnam', '忠清南道', '忠清南道'],
  ['jeonbuk', 35.736, 127.156, '전북', 'Jeonbuk', '全羅北道', '全罗北道'],
  ['jeonnam', 34.975, 127.072, '전남', 'Jeonnam', '全羅南道', '全罗南道'],
  ['gyeongbuk', 36.394, 128.691, '경북', 'Gyeongbuk', '慶尚北道', '庆尚北道'],
  ['gyeongnam', 35.394, 128.174, '경남', 'Gyeongnam', '慶尚南道', '庆尚南道'],
  ['jeju', 33.379, 126.564, '제주', 'Jeju', '済州', '济州'],
];

// Full official names and well-known neighbourhoods, which people search for too.
const ALIASES_BY_AREA_ID = {
  'seoul-mapo': ['홍대', 'Hongdae', '弘大'],
  'seoul-seodaemun': ['신촌', 'Sinchon', '新村'],
  'seoul-yongsan': ['이태원', 'Itaewon', '梨泰院'],
  'seoul-jung': ['명동', 'Myeongdong', '明洞'],
  gyeonggi: ['Gyeonggi-do', '수원', 'Suwon', '안산', 'Ansan'],
  gangwon: ['강원도', 'Gangwon-do'],
  chungbuk: ['충청북도', 'Chungcheongbuk-do', 'North Chungcheong'],
  chungnam: ['충청남도', 'Chungcheongnam-do', 'South Chungcheong'],
  jeonbuk: ['전라북도', 'Jeollabuk-do', 'North Jeolla'],
  jeonnam: ['전라남도', 'Jeollanam-do', 'South Jeolla', '전남광주통합특별시'],
  gwangju: ['전남광주통합특별시'],
  gyeongbuk: ['경상북도', 'Gyeongsangbuk-do', 'North Gyeongsang'],
  gyeongnam: ['경상남도', 'Gyeongsangnam-do', 'South Gyeongsang'],
  jeju: ['제주도', 'Jeju-do'],
};

export const SEOUL_NAMES = { ko: '서울', en: 'Seoul', vi: 'Seoul', ja: 'ソウル', zh: '首尔' };
export const KOREA_BOUNDS = { south: 33, north: 38.7, west: 124.5, east: 131.9 };

function createArea([id, lat, lng, ko, romanised, ja, zh]) {
  const names = { ko, en: romanised, vi: romanised, ja, zh };
  const isInSeoul = id.startsWith('seoul-');
  const qualifiedNames = Object.entries(names).map(([language, name]) =>
    isInSeoul ? `${SEOUL_NAMES[language]} ${name}` : name,
  );
  const searchTerms = [...qualifiedNames, ...(ALIASES_BY_AREA_ID[id] ?? [])];
  return { id, lat, lng, names, isInSeoul, searchTerms };
}

export const AREAS = [...SEOUL_DISTRICT_ROWS, ...REGION_ROWS].map(createArea);
export const AREA_IDS = AREAS.map((area) => area.id);
export const AREA_BY_ID = Object.fromEntries(AREAS.map((area) => [area.id, area]));

export function isInKorea({ lat, lng }) {
  const { south, north, west, east } = KOREA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Returns the `count` areas whose centres are closest to the position, nearest first. */
export function findNearestAreas({ lat, lng }, count) {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const getDistance = (area) => Math.hypot(area.lat - lat, (area.lng - lng) * longitudeScale);
  return [...AREAS].sort((a, b) => getDistance(a) - getDistance(b)).slice(0, count);
}
