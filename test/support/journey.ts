import { test as base, expect } from '@playwright/test';
import { createAppDriver } from './app-driver';
import { startTestServer } from './test-server';

/** Chromium itself logs each failed request, and journeys cause those on purpose. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Each journey has its own server and database, and fails on a console error or an axe finding. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },

  async app({ server, page }, provide, testInfo) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX))
        errors.push(message.text());
    });
    const app = createAppDriver(page, server);
    await provide(app);
    expect(errors).toEqual([]);
    if (testInfo.status === 'passed') await app.expectAccessible();
  },
});

export { expect };
