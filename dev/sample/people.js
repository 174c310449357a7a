const MAIL_DOMAIN = 'dochak.test';

// Columns: key (also the local part of the e-mail address), display name, role, written language.
const PERSON_ROWS = [
  ['member', 'Alex Morgan', 'member', 'en'],
  ['premium', 'Linh Nguyen', 'member', 'en'],
  ['employer', '김소담', 'employer', 'ko'],
  ['operator', 'Jisoo Park', 'operator', 'ko'],
  ['minhanh', 'Minh Anh', 'member', 'vi'],
  ['bao', 'Quốc Bảo', 'member', 'vi'],
  ['thu', 'Thu Hà', 'member', 'vi'],
  ['haruka', 'Haruka Sato', 'member', 'ja'],
  ['ren', 'Ren Takahashi', 'member', 'ja'],
  ['wei', 'Wei Chen', 'member', 'zh'],
  ['xinyi', 'Xinyi Wang', 'member', 'zh'],
  ['daniel', 'Daniel K.', 'member', 'en'],
  ['maria', 'Maria Santos', 'member', 'en'],
  ['sita', 'Sita Gurung', 'member', 'en'],
  ['aziz', 'Aziz Karimov', 'member', 'ko'],
  ['jiwoo', 'Jiwoo', 'member', 'ko'],
  ['camille', 'Camille', 'member', 'en'],
  ['sukarni', 'Sukarni', 'member', 'en'],
  ['bilguun', 'Bilguun', 'member', 'ko'],
  ['narin', 'Narin', 'member', 'en'],
  ['bestdeal', 'Best Deal Rooms', 'member', 'ko'],
  ['doyun', '이도윤', 'employer', 'ko'],
  ['seoyeon', '박서연', 'employer', 'ko'],
  ['hyunwoo', '최현우', 'employer', 'ko'],
  ['eunji', '정은지', 'employer', 'ko'],
  ['huong', 'Cô Hương', 'employer', 'vi'],
  ['kenji', 'Kenji Mori', 'employer', 'ja'],
  ['lina', 'Li Na', 'employer', 'zh'],
  ['oliver', 'Oliver Grant', 'employer', 'en'],
];

export const PEOPLE = Object.fromEntries(
  PERSON_ROWS.map(([key, displayName, role, language]) => [
    key,
    { email: `${key}@${MAIL_DOMAIN}`, displayName, role, language },
  ]),
);

/** The accounts that a developer signs in with. */
export const LOGIN_EMAILS = ['member', 'premium', 'employer', 'operator'].map(
  (key) => PEOPLE[key].email,
);
