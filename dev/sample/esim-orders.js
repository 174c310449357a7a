export const ESIM_ORDERS = [
  { buyer: 'premium', packageId: 'th-3gb-5d', state: 'expired', ageHours: 45 * 24 },
  { buyer: 'premium', packageId: 'us-5gb-7d', state: 'failed', ageHours: 20 * 24 },
  { buyer: 'wei', packageId: 'cn-10gb-15d', state: 'active', ageHours: 150 },
  { buyer: 'minhanh', packageId: 'vn-20gb-30d', state: 'active', ageHours: 120 },
  { buyer: 'premium', packageId: 'vn-10gb-15d', state: 'provisioned', ageHours: 96 },
  { buyer: 'premium', packageId: 'jp-5gb-7d', state: 'active', ageHours: 48 },
  { buyer: 'daniel', packageId: 'jp-3gb-5d', state: 'provisioned', ageHours: 20 },
  { buyer: 'haruka', packageId: 'jp-10gb-15d', state: 'provisioned', ageHours: 6 },
];
