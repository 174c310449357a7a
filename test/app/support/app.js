import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { resetDevice } from './device.js';
import { CHAT, ESIM_ORDER, JOB, PLAN, SCAN_RESULT, USER } from './records.js';
import { App } from '../../../App.js';
import { createServices } from '../../../src/services/index.js';
import { createInMemoryServer } from '../../doubles/in-memory-server.js';

export const API_URL = 'https://api.dochak.test';
const SIGN_IN_CODE = '048217';

let backListeners;
let runningAppStorage;

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  runningAppStorage = null;
  await AsyncStorage.clear();
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '18.0', android: 35 }));
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** A killed app writes nothing more, but the timers of an unmounted one still fire in Jest. */
function createAppStorage() {
  const storage = {
    ...AsyncStorage,
    async setItem(key, value) {
      if (storage === runningAppStorage) await AsyncStorage.setItem(key, value);
    },
  };
  runningAppStorage = storage;
  return storage;
}

/** Android offers the press to the newest listener first. */
export function pressHardwareBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

/** Of several controls with one name, the last is on top: sheets render after screens. */
export async function press(name, role = 'button') {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(elements.at(-1)));
}

export function openTab(name) {
  return press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function readAppStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Renders the whole app, with the in-memory server handed in as its API and socket. */
export async function launchApp(stateOverrides) {
  const server = createInMemoryServer({
    user: { ...USER },
    signInCode: SIGN_IN_CODE,
    scanResult: SCAN_RESULT,
    plans: [PLAN],
    jobs: [JOB],
    chats: [{ ...CHAT }],
    esimOrders: [ESIM_ORDER],
    simApplications: [],
    applications: [],
    messages: [],
    ...stateOverrides,
  });
  const network = { isOnline: true };

  function subscribe(listener) {
    network.listener = listener;
    listener(network.isOnline);
  }

  async function renderApp() {
    const { httpAdapter, createSocket } = server;
    const services = { ...createServices({ apiUrl: API_URL }), httpAdapter, createSocket };
    render(
      <App
        services={{ ...services, storage: createAppStorage(), networkMonitor: { subscribe } }}
      />,
    );
    await screen.findByText('Dochak');
  }

  await renderApp();
  return {
    server,
    async restart() {
      screen.unmount();
      await renderApp();
    },
    async setOnline(isOnline) {
      network.isOnline = isOnline;
      await act(async () => network.listener(isOnline));
    },
  };
}

export async function launchSignedInApp(stateOverrides) {
  const app = await launchApp(stateOverrides);
  await typeText('E-mail', USER.email);
  await press('Send my code');
  await typeText('6-digit code', SIGN_IN_CODE);
  await screen.findByText(JOB.title);
  return app;
}

export async function openIdentityStep() {
  await openTab('SIM');
  await press(`Choose: ${PLAN.name}`);
  await press(/^I agree/, 'checkbox');
}
