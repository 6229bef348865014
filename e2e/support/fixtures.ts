import { test as base, expect } from '@playwright/test';

import {
  createTestOrganization,
  type Role,
  type TestOrganization,
} from '../../dev/server/testServer';
import { ApiClient } from './ApiClient';
import { AppDriver } from './AppDriver';

/** Chromium's own line for a 4xx response, which the app handles, or for a cut connection. */
const HANDLED_REQUEST_FAILURE =
  /^Failed to load resource: (the server responded with a status of 4|net::ERR_(INTERNET_DISCONNECTED|FAILED))|ERR_INTERNET_DISCONNECTED/;

interface Fixtures {
  apiUrl: string;
  /** Answers GET with every push that the worker has sent, for all tests. */
  pushesUrl: string;
  app: AppDriver;
  /** An organization that only this test uses. */
  organization: TestOrganization;
  /** The organization's admin, in its first center. */
  api: ApiClient;
  /** Signs in to the API as `role`, in the center at `centerIndex`. */
  createApiClient: (role: Role, centerIndex?: 0 | 1) => Promise<ApiClient>;
  /** Signs in to the app as `role`, in the first center. `query` holds the preview's options. */
  signInAs: (role: Role, query?: Record<string, string>) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  apiUrl: String(process.env.E2E_API_URL),
  pushesUrl: String(process.env.E2E_PUSHES_URL),

  app: async ({ page, apiUrl }, provide) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(String(error.stack)));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !HANDLED_REQUEST_FAILURE.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });
    await provide(new AppDriver(page, `${process.env.E2E_PREVIEW_URL}/?api=${apiUrl}`));
    expect(consoleProblems, 'errors and warnings in the browser console').toEqual([]);
  },

  organization: async ({ apiUrl }, provide) => {
    await provide(await createTestOrganization(apiUrl));
  },

  createApiClient: async ({ request, apiUrl, organization: { users, centers } }, provide) => {
    await provide((role, centerIndex = 0) =>
      ApiClient.signIn(request, apiUrl, users[role], centers[centerIndex].id),
    );
  },

  api: async ({ createApiClient }, provide) => {
    await provide(await createApiClient('admin'));
  },

  signInAs: async ({ app, organization: { users, centers } }, provide) => {
    await provide((role, query) =>
      app.signIn(users[role], role === 'staff' ? undefined : centers[0].name, query),
    );
  },
});

export { expect };
