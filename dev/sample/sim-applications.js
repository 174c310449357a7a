import { getBirthDateFromCardNumber } from '../../domain/identity.js';

function createCardIdentity(fullName, nationality, idNumber) {
  const birthDate = getBirthDateFromCardNumber(idNumber);
  return { idType: 'residence_card', fullName, nationality, idNumber, birthDate };
}

function createPassportIdentity(fullName, nationality, idNumber, birthDate) {
  return { idType: 'passport', fullName, nationality, idNumber, birthDate };
}

function createAirportPickup(terminal, arrivalInDays, arrivalTime) {
  const pickupPointId = `incheon-t${terminal}`;
  return { fulfilment: 'airport', pickupPointId, arrivalInDays, arrivalTime };
}

function createStorePickup(pickupPointId) {
  return { fulfilment: 'store', pickupPointId };
}

function createDelivery(postcode, street, unit) {
  return { fulfilment: 'delivery', delivery: { postcode, street, unit } };
}

export const SIM_APPLICATIONS = [
  {
    applicant: 'camille',
    state: 'ready',
    ageHours: 4,
    planId: 'nuri-welcome-15',
    phoneContact: '+33 6 12 34 56 78',
    ...createPassportIdentity('DUBOIS CAMILLE MARIE', 'FR', '00AB00142', '2003-05-21'),
    ...createAirportPickup(1, 0, '14:30'),
  },
  {
    applicant: 'aziz',
    state: 'submitted',
    ageHours: 5,
    planId: 'hanul-everyday-max',
    phoneContact: '010-5550-0102',
    ...createCardIdentity('KARIMOV AZIZ RUSTAM UGLI', 'UZ', '980722-5000102'),
    ...createDelivery('15376', '경기도 안산시 단원구 다문화길 999', '302호'),
  },
  {
    applicant: 'haruka',
    state: 'submitted',
    ageHours: 7,
    planId: 'baro-light-5',
    phoneContact: '+81 90 1234 5678',
    ...createCardIdentity('SATO HARUKA', 'JP', '020905-8000103'),
    ...createStorePickup('hongdae'),
  },
  {
    applicant: 'narin',
    state: 'approved',
    ageHours: 12,
    planId: 'nuri-prepaid-unlimited',
    phoneContact: '+66 81 234 5678',
    ...createPassportIdentity('SRISUWAN NARIN', 'TH', 'AA0000104', '1999-11-02'),
    ...createAirportPickup(2, 0, '06:05'),
  },
  {
    applicant: 'wei',
    state: 'shipped',
    ageHours: 27,
    planId: 'hanul-everyday-50',
    phoneContact: '010-5550-0105',
    ...createCardIdentity('CHEN WEI', 'CN', '000118-7000105'),
    ...createDelivery('08754', '999 Sillim-ro, Gwanak-gu, Seoul', 'Room 401'),
  },
  {
    applicant: 'bilguun',
    state: 'submitted',
    ageHours: 30,
    planId: 'baro-light-5',
    phoneContact: '+976 8812 3456',
    ...createPassportIdentity('BAT-ERDENE BILGUUN', 'MN', 'E0000106', '2004-02-29'),
    ...createAirportPickup(1, 3, '11:40'),
  },
  {
    applicant: 'sukarni',
    state: 'ready',
    ageHours: 44,
    planId: 'nuri-starter-3',
    phoneContact: '+62 812 345 678',
    ...createPassportIdentity('SUKARNI', 'ID', 'C0000107', '1995-08-17'),
    ...createAirportPickup(1, 0, '08:50'),
  },
  {
    applicant: 'bao',
    state: 'rejected',
    ageHours: 50,
    reason: 'The name does not match your card. Please enter it exactly as printed.',
    planId: 'baro-light-5',
    phoneContact: '010-5550-0108',
    ...createCardIdentity('TRAN QUOC BAO', 'VN', '011203-7000108'),
    ...createStorePickup('seomyeon'),
  },
  {
    applicant: 'maria',
    state: 'shipped',
    isReceived: true,
    ageHours: 75,
    planId: 'baro-smart-20',
    phoneContact: '010-5550-0109',
    ...createCardIdentity('SANTOS MARIA CLARA', 'PH', '970412-6000109'),
    ...createDelivery('48303', '999 Gwangan-ro, Suyeong-gu, Busan', '2F'),
  },
  {
    applicant: 'daniel',
    state: 'cancelled',
    ageHours: 98,
    planId: 'hanul-talk-10',
    phoneContact: '+49 1512 3456789',
    ...createCardIdentity('KELLER DANIEL', 'DE', '960630-5000110'),
    ...createStorePickup('hongdae'),
  },
  {
    applicant: 'sita',
    state: 'activated',
    ageHours: 240,
    planId: 'nuri-campus-30',
    phoneContact: '010-5550-0111',
    ...createCardIdentity('GURUNG SITA', 'NP', '030808-8000111'),
    ...createStorePickup('hongdae'),
  },
  {
    applicant: 'premium',
    state: 'activated',
    ageHours: 480,
    planId: 'nuri-welcome-15',
    phoneContact: '010-5550-0112',
    ...createCardIdentity('NGUYEN THI LINH', 'VN', '010314-8000112'),
    ...createStorePickup('hongdae'),
  },
];
