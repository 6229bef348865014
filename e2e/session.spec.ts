import { expect, test } from './support/fixtures';

const PRODUCT = { unit: 'box', min_level: '0', max_level: '10' };

function dumpLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Finds the banner or a toast. Home, under the current tab, holds the same texts. */
function getStatus(page, hasText) {
  return page.getByRole('status').filter({ hasText });
}

test.beforeEach(async ({ api, createApiClient }) => {
  await api.post('/products', { ...PRODUCT, name: 'Nitrile gloves' });
  await api.post('/products', { ...PRODUCT, name: 'Sterile gauze' });
  await (await createApiClient('admin', 1)).post('/products', { ...PRODUCT, name: 'Face masks' });
});

test("switching center lists only that center's data", async ({ app, organization, signInAs }) => {
  await signInAs('manager');
  await app.openTab('Stock');
  await expect(app.getText('Nitrile gloves')).toBeVisible();

  await app.tap(/change center/);
  await app.tap(app.getText(organization.centers[1].name));
  await app.openTab('Stock');

  await expect(app.getText('Face masks')).toBeVisible();
  await expect(app.page.getByText('Nitrile gloves')).toHaveCount(0);
});

test('offline, Stock shows cached data with the banner, and Scan is disabled', async ({
  app,
  context,
  page,
  signInAs,
}) => {
  await signInAs('staff');
  await expect.poll(() => dumpLocalStorage(page)).toContain('Nitrile gloves');

  await context.setOffline(true);
  await app.openTab('Stock');

  await expect(app.getText('Nitrile gloves')).toBeVisible();
  await expect(getStatus(page, 'Offline')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Scan' })).toBeDisabled();
});

test('a tap on the disabled Scan tab says why', async ({ context, page, signInAs }) => {
  await signInAs('staff');
  await context.setOffline(true);
  const scanTab = page.getByRole('tab', { name: 'Scan' });
  await expect(scanTab).toBeDisabled();

  await scanTab.click({ force: true });

  await expect(getStatus(page, 'Connection needed to change stock')).toBeVisible();
});

test('a cold start without the server searches the cache, then recovers', async ({
  api,
  apiUrl,
  app,
  page,
  signInAs,
}) => {
  await signInAs('staff');
  await expect.poll(() => dumpLocalStorage(page)).toContain('Nitrile gloves');
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await page.reload();
  await app.openTab('Stock');
  await page.getByRole('searchbox').fill('gloves');
  await expect(app.getText('Nitrile gloves')).toBeVisible();
  await expect(getStatus(page, 'Offline')).toBeVisible();

  await api.post('/products', { ...PRODUCT, name: 'Latex gloves' });
  await page.unrouteAll();
  await expect(app.getText('Latex gloves')).toBeVisible();
  await expect(getStatus(page, 'Offline')).toBeHidden();
});

test('AsyncStorage never holds the token, and sign-out empties it', async ({
  app,
  page,
  signInAs,
}) => {
  await signInAs('manager');
  await expect.poll(() => dumpLocalStorage(page)).toContain('Nitrile gloves');
  const token = await page.evaluate(() => sessionStorage.getItem('session_token'));
  expect(await dumpLocalStorage(page)).not.toContain(token);

  await app.openTab('More');
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.tap(page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect.poll(() => dumpLocalStorage(page)).toBe('{}');
});

test('the chosen language is saved in the profile', async ({ app, createApiClient, signInAs }) => {
  await signInAs('staff');

  await app.openTab('More');
  await app.tap('Settings');
  await app.tap(/^Language/);
  await app.tap(app.getText('Español'));

  await expect(app.getText('Aviso de caducidad')).toBeVisible();
  expect(await (await createApiClient('staff')).get('/profile')).toMatchObject({ language: 'es' });
});

test('an admin renames a center', async ({ app, organization, signInAs }) => {
  await signInAs('admin');

  await app.openTab('More');
  await app.tap('Centers');
  await app.tap(app.page.getByRole('button', { name: organization.centers[0].name }));
  await app.getField('Name').fill('Harbor Clinic');
  await app.tap('Save');
  await expect(app.getText('Changes saved')).toBeVisible();
  await app.tap('Back');

  await expect(app.getButton('Harbor Clinic, change center')).toBeVisible();
});
