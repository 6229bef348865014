import { type APIRequestContext, expect } from '@playwright/test';

import type { Credentials } from '../../dev/server/testServer';

/** Calls the real server as one user in one center, to arrange and to inspect a test's data. */
export class ApiClient {
  private constructor(
    private readonly request: APIRequestContext,
    private readonly apiUrl: string,
    private readonly headers: Record<string, string>,
  ) {}

  static async signIn(
    request: APIRequestContext,
    apiUrl: string,
    credentials: Credentials,
    centerId: string,
  ) {
    const { token } = await new ApiClient(request, apiUrl, {}).post('/auth/login', credentials);
    return new ApiClient(request, apiUrl, {
      Authorization: `Bearer ${token}`,
      'X-Center-Id': centerId,
    });
  }

  get(route: string) {
    return this.send('GET', route);
  }

  post(route: string, body?: object) {
    return this.send('POST', route, body);
  }

  patch(route: string, body: object) {
    return this.send('PATCH', route, body);
  }

  /** Returns the JSON body of the response, and fails the test on a 4xx or 5xx. */
  private async send(method: string, route: string, body?: object) {
    const response = await this.request.fetch(`${this.apiUrl}${route}`, {
      method,
      headers: this.headers,
      data: body,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }
}
