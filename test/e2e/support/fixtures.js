import { test as base, expect } from '@playwright/test';

import { createAppDriver } from './app-driver.js';
import { createBrowserEnvironment } from './browser-environment.js';
import { createCardReader } from '../../../server/card-reader/index.js';
import { insertCatalogue } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';

// Chromium itself logs each refused request and lost connection, which several tests cause.
const NETWORK_LOG = /^Failed to load resource: (?!.*status of 500)|^WebSocket connection to/;

function watchForProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  page.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== '127.0.0.1') problems.push(`Outside request: ${request.url()}`);
  });
}

export const test = base.extend({
  cardReader: [
    async ({}, use) => {
      const cardReader = await createCardReader({ logger: console, workerCount: 1 });
      // A server closes its reader, but this one is shared by the worker's tests.
      await use({ ...cardReader, close() {} });
      await cardReader.close();
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  /** The real server on a database of its own, serving the web build. */
  server: async ({ cardReader, serverOptions }, use) => {
    const environment = await createBrowserEnvironment();
    const server = await startTestServer({
      environment,
      cardReader,
      ...serverOptions,
    });
    await insertCatalogue(server);
    await use(server);
    await server.close();
  },

  /** Opens the app on a new device. A console error or an outside request fails the test. */
  createApp: async ({ browser, server }, use) => {
    const contexts = [];
    const problems = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      watchForProblems(page, problems);
      return createAppDriver(page, server);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  app: async ({ createApp }, use) => {
    await use(await createApp());
  },
});

export { expect };
