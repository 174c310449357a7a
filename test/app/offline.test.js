import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, openTab, press, readAppStorage, typeText } from './support/app.js';
import { device } from './support/device.js';
import { ESIM_ORDER, SIM_APPLICATION } from './support/records.js';

async function openChat() {
  await openTab('My');
  await press(/^Chats/);
  await press(/Minjun/);
}

async function sendText(text) {
  await typeText('Write a message', text);
  await press('Send');
}

/** The chat library renders no message until it has been measured. */
async function layOutMessageList() {
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
}

async function waitUntilStored(text) {
  await waitFor(async () => expect(await readAppStorage()).toContain(text));
}

test('the pickup ticket opens after a cold start with no network', async () => {
  const app = await launchSignedInApp({ simApplications: [SIM_APPLICATION] });
  await waitUntilStored(SIM_APPLICATION.pickupCode);
  await app.setOnline(false);
  await app.restart();
  await openTab('SIM');
  await press(/^SIM status/);

  expect(await screen.findByText(SIM_APPLICATION.pickupCode)).toBeOnTheScreen();
});

test('an activation code opens offline from the secure store, and is not in app storage', async () => {
  const app = await launchSignedInApp();
  await openTab('My');
  await press('My eSIMs');
  await waitUntilStored(ESIM_ORDER.id);
  await app.setOnline(false);
  await app.restart();
  await openTab('My');
  await press('My eSIMs');
  await press('Install and QR code');

  expect(await screen.findByText(ESIM_ORDER.activationCode)).toBeOnTheScreen();
  expect(await readAppStorage()).not.toContain(ESIM_ORDER.activationCode);
});

test('queued messages survive a restart and go out in order', async () => {
  const app = await launchSignedInApp();
  await openChat();
  await app.setOnline(false);
  await sendText('First');
  await press('Send a photo');
  await sendText('Third');
  await app.restart();
  await app.setOnline(true);

  const expectedMessages = [{ text: 'First' }, { imageUrl: expect.any(String) }, { text: 'Third' }];
  await waitFor(() => expect(app.server.state.messages).toMatchObject(expectedMessages));
  expect(device.files.size).toBe(0);
});

test('a queued HEIC photo is kept as a shrunken JPEG outside the cache', async () => {
  const app = await launchSignedInApp();
  await openChat();
  await app.setOnline(false);
  await press('Send a photo');
  await layOutMessageList();
  await screen.findByText(/Sending$/);

  expect([...device.files]).toEqual([
    [
      expect.stringMatching(/^file:\/\/\/documents\//),
      { format: 'jpeg', width: 1600, height: 1200 },
    ],
  ]);
});

test('a refused message shows as failed and blocks nothing behind it', async () => {
  const { server } = await launchSignedInApp();
  await openChat();
  await screen.findByText('No messages yet');
  server.state.chats[0].isClosed = true;
  await sendText('Refused');
  await layOutMessageList();
  await screen.findByText(/Not sent$/);
  server.state.chats[0].isClosed = false;
  await sendText('Accepted');

  await waitFor(() => expect(server.state.messages).toMatchObject([{ text: 'Accepted' }]));
});

test('an application submitted offline is not replayed on reconnect', async () => {
  const app = await launchSignedInApp();
  await press(/Weekend barista/);
  await press('Apply');
  await typeText('Message to the employer', 'Hello');
  await app.setOnline(false);
  await press('Apply');
  await screen.findByText('An internet connection is needed for this.');
  await app.setOnline(true);

  expect(app.server.state.applications).toEqual([]);
});
