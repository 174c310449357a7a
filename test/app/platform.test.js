import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import {
  API_URL,
  launchSignedInApp,
  openTab,
  openIdentityStep,
  press,
  pressHardwareBack,
} from './support/app.js';
import { SCAN_RESULT } from './support/records.js';

const ESIM_SUPPORT = Platform.select({
  ios: { firstVersion: '17.4', earlierVersion: '17.3.1', host: 'esimsetup.apple.com' },
  android: { firstVersion: 29, earlierVersion: 28, host: 'esimsetup.android.com' },
});

async function openInstallScreen(systemVersion) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
  await launchSignedInApp();
  await openTab('My');
  await press('My eSIMs');
  await press('Install and QR code');
  await screen.findByLabelText('eSIM QR code');
}

async function pickDate(date) {
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  await act(async () => picker.props.onValueChange({}, date));
  await press('Done');
}

test('one-tap install opens the system link with the encoded activation code', async () => {
  await openInstallScreen(ESIM_SUPPORT.firstVersion);
  await press('Install on this phone');

  expect(openURL).toHaveBeenCalledWith(
    `https://${ESIM_SUPPORT.host}/esim_qrcode_provisioning?carddata=LPA%3A1%24smdp.example.com%24ABC-123`,
  );
});

test('a system without the install link gets no one-tap button', async () => {
  await openInstallScreen(ESIM_SUPPORT.earlierVersion);
  expect(screen.queryByText('Install on this phone')).toBeNull();
});

test('a phone that cannot open the install link is pointed to the codes', async () => {
  await openInstallScreen(ESIM_SUPPORT.firstVersion);
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await press('Install on this phone');

  expect(await screen.findByText(/Use the QR code or the activation code/)).toBeOnTheScreen();
});

test('the system date picker sets the day that the user saw', async () => {
  await launchSignedInApp();
  await openIdentityStep();
  await press('Date of birth: Select');
  await pickDate(new Date(2001, 2, 1, 23, 30));

  expect(
    await screen.findByRole('button', { name: 'Date of birth: 1 Mar 2001' }),
  ).toBeOnTheScreen();
});

test('the job map is a WebView of the server page', async () => {
  await launchSignedInApp();
  await press(/Weekend barista/);
  await screen.findByLabelText('Map of Mapo-gu, Seoul');

  expect(screen.UNSAFE_getByType('WebView').props.source.uri).toBe(
    `${API_URL}/map?lat=37.56&lng=126.9&approximate=true&language=en`,
  );
});

describe('the hardware back button', () => {
  test('returns to the previous step with its values', async () => {
    await launchSignedInApp();
    await openIdentityStep();
    await press('Choose photo');
    await screen.findByText('Card read');
    await press('Continue');
    await screen.findByText('How can we reach you?');
    await pressHardwareBack();

    expect(await screen.findByDisplayValue(SCAN_RESULT.fullName)).toBeOnTheScreen();
  });

  test('closes the camera and stays in the application', async () => {
    await launchSignedInApp();
    await openIdentityStep();
    await press('Use camera');
    await screen.findByText('Take photo');
    await pressHardwareBack();

    expect(await screen.findByText('Your ID details')).toBeOnTheScreen();
  });

  test('closes a sheet before it leaves the screen', async () => {
    await launchSignedInApp();
    await press(/Weekend barista/);
    await press('Apply');
    await screen.findByText('Apply to Cafe Onda');
    await pressHardwareBack();
    expect(screen.getByText('About the job')).toBeOnTheScreen();
    await pressHardwareBack();

    expect(await screen.findByText('Part-time jobs')).toBeOnTheScreen();
  });
});
