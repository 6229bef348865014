import type { Page } from '@playwright/test';

export const LONG_NAME =
  'Absorbable braided polyglactin suture 4-0, reverse cutting needle 19 mm, violet';

/** Leaves the matching requests unanswered, so that a screen keeps loading. */
async function stallRequests(page: Page, url: RegExp) {
  await page.route(url, () => {});
}

/** Refuses the matching requests with a 4xx, which the app does not take for an outage. */
async function failRequests(page: Page, url: RegExp) {
  await page.route(url, (route) =>
    route.fulfill({ status: 400, json: { code: 'unknown', detail: '', params: {} } }),
  );
}

/** The states of a screen without data, by the suffix of their screenshots. */
export const REQUEST_STATES = Object.entries({ loading: stallRequests, error: failRequests });

/** Gives the matching responses 80-character product names and large numbers. */
export async function stretchResponses(page: Page, url: RegExp) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/"product_name":"[^"]*"/g, `"product_name":"${LONG_NAME}"`)
      .replace(/quantity":"[^"]*"/g, 'quantity":"123456.5"')
      .replace(/_count":\d+/g, '_count":4321');
    await route.fulfill({ response, body });
  });
}

export async function scrollToEnd(page: Page) {
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 3000);
}
