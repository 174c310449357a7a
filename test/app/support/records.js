const UNTRANSLATED = { sourceLang: 'en', translation: null, translationState: 'none' };

export const USER = {
  id: 'user-1',
  email: 'linh@example.com',
  displayName: 'Linh',
  role: 'member',
  language: 'en',
  isPremium: false,
};

export const PLAN = {
  id: 'welcome',
  carrierId: 'nuri',
  carrierName: 'Nuri Mobile',
  name: 'Welcome 15',
  monthlyKrw: 29_700,
  dataGb: 15,
  voiceMin: 300,
  contractMonths: 0,
  activationFeeKrw: 0,
  passportOk: true,
};

export const SCAN_RESULT = {
  fullName: 'NGUYEN THI LINH',
  idNumber: '010301-8123456',
  nationality: 'VN',
  birthDate: '2001-03-01',
};

export const SIM_APPLICATION = {
  id: 'sim-1',
  plan: PLAN,
  fullName: 'NGUYEN THI LINH',
  idType: 'passport',
  idNumber: 'C1••••••',
  state: 'ready',
  paymentState: 'none',
  fulfilment: 'airport',
  arrivalDate: '2027-01-18',
  arrivalTime: '14:30',
  pickupCode: 'DC-7K4M9Q',
  pickupPoint: {
    name: 'Incheon Airport',
    terminal: '2',
    address: 'Incheon',
    directions: null,
    opensAt: '07:00',
    closesAt: '21:00',
  },
  history: [],
};

export const JOB = {
  id: 'job-1',
  employerId: 'user-2',
  title: 'Weekend barista',
  workplace: 'Cafe Onda',
  description: 'Make coffee.',
  schedule: 'Weekends',
  area: 'seoul-mapo',
  address: null,
  lat: 37.56,
  lng: 126.9,
  isLocationApproximate: true,
  hourlyPayKrw: 12_000,
  jobType: 'cafe',
  slots: 2,
  filledCount: 0,
  closesAt: '2099-01-01',
  status: 'open',
  ...UNTRANSLATED,
};

export const CHAT = {
  id: '6f1c2a52-8f0e-4a3b-9d57-0b9a6f1d2c3e',
  peer: { id: 'user-2', displayName: 'Minjun' },
  job: JOB,
  applicationState: 'submitted',
  lastMessage: null,
  unreadCount: 0,
  peerReadSeq: 0,
  isClosed: false,
};

export const ESIM_ORDER = {
  id: 'order-1',
  countryCode: 'JP',
  dataGb: 5,
  days: 7,
  priceKrw: 12_500,
  state: 'provisioned',
  paymentState: 'paid',
  activationCode: 'LPA:1$smdp.example.com$ABC-123',
};
