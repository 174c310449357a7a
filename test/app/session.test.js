import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { API_URL, launchApp, launchSignedInApp, openTab, readAppStorage } from './support/app.js';
import { device } from './support/device.js';

test('the token is kept in the secure store and not in app storage', async () => {
  const { server } = await launchSignedInApp();

  expect([...device.keychain.values()]).toContain(server.state.token);
  expect(await readAppStorage()).not.toContain(server.state.token);
});

test('a token that survived a reinstall leads to Welcome without any request', async () => {
  const app = await launchSignedInApp();
  await AsyncStorage.clear();
  app.server.requests.length = 0;
  await app.restart();

  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  expect(app.server.requests).toEqual([]);
  expect(device.keychain.size).toBe(0);
});

test('a revoked token wipes the secure store and the cached lists', async () => {
  const app = await launchSignedInApp();
  app.server.state.token = null;
  await openTab('SIM');

  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  expect(device.keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

test('the network check asks the Dochak server', async () => {
  await launchApp();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

test('the sign-in link opens the code screen filled in, without spending the code', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('dochak://code?email=linh%40example.com&code=048217');
  const { server } = await launchApp();

  expect(await screen.findByDisplayValue('048217')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});
