import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { launchSignedInApp, openTab, openIdentityStep, press } from './support/app.js';
import { device } from './support/device.js';
import { SCAN_RESULT } from './support/records.js';

test('a camera photo fills the form and leaves no file behind', async () => {
  await launchSignedInApp();
  await openIdentityStep();
  await press('Use camera');
  await press('Take photo');

  expect(await screen.findByDisplayValue(SCAN_RESULT.idNumber)).toBeOnTheScreen();
  expect(device.files.size).toBe(0);
});

test('a failed scan leaves no file behind', async () => {
  await launchSignedInApp({ scanResult: null });
  await openIdentityStep();
  await press('Choose photo');

  expect(await screen.findByText('Refused with code unavailable')).toBeOnTheScreen();
  expect(device.files.size).toBe(0);
});

test('a denied camera offers a link that opens Settings', async () => {
  device.permissions.camera = 'denied';
  await launchSignedInApp();
  await openIdentityStep();
  await press('Open Settings', 'link');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the Settings link goes once the user returns with the camera allowed', async () => {
  device.permissions.camera = 'denied';
  await launchSignedInApp();
  await openIdentityStep();
  await screen.findByText('Open Settings');
  device.permissions.camera = 'granted';
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  await waitFor(() => expect(screen.queryByText('Open Settings')).toBeNull());
});

test('denied photo access offers a Settings link on the write screen', async () => {
  device.permissions.photos = 'denied';
  await launchSignedInApp();
  await openTab('Community');
  await press('Write');
  await press('Add photos (0/5)');

  expect(await screen.findByRole('link', { name: 'Open Settings' })).toBeOnTheScreen();
});
