import { getRelativeDate } from '../../support/records.js';

export const APPLICANT_NAME = 'NGUYEN THI LINH';

export async function startApplication(app, planName = 'Welcome 15') {
  await app.openTab('SIM');
  await app.tap(`Choose: ${planName}`);
  await app.page.getByRole('checkbox', { name: 'I agree' }).click();
}

export async function enterResidenceCard(app) {
  await app.fill('Full name', APPLICANT_NAME);
  await app.fill('Residence card number', '0103018123456');
  await app.pickOption('Nationality', 'Vietnam');
  await app.tap('Continue');
}

export async function enterPassport(app) {
  await app.choose('Passport');
  await app.fill('Full name', 'Nguyễn Thị Linh');
  await app.fill('Passport number', 'c 1234567');
  await app.pickOption('Nationality', 'Vietnam');
  await app.fill('Date of birth', '2001-03-01');
  await app.tap('Continue');
}

export async function enterContactInKorea(app) {
  await app.fill('Phone number', '010 2345 6789');
  await app.choose('Already in Korea');
  await app.tap('Continue');
}

export async function enterContactAbroad(app) {
  await app.fill('Phone number', '+84 91 234 5678');
  await app.choose('Arriving soon');
  await app.fill('Arrival date', getRelativeDate(20));
  await app.tap('Continue');
}

/** Fills in all three form steps for a store pickup, and stops at the review. */
export async function completeStoreForm(app, planName) {
  await startApplication(app, planName);
  await enterResidenceCard(app);
  await enterContactInKorea(app);
  await app.choose('Store pickup');
  await app.tap('Continue');
}

export async function payFee(app) {
  await app.tap('Go to payment');
  await app.tapInSheet('Pay ₩5,500');
}
