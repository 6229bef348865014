import { expect, test } from './support/fixtures';

const BARCODE = 'GAUZE-10';

/** Returns a product with a minimum of 10 and a stock of 12. */
async function createProductNearMinimum(api) {
  const product = await api.post('/products', {
    name: 'Sterile gauze',
    unit: 'pack',
    barcode: BARCODE,
    min_level: '10',
    max_level: '30',
  });
  await api.post('/movements/entry', { product_id: product.id, quantity: '12' });
  return product;
}

async function listPushes(request, pushesUrl, product) {
  const pushes = await (await request.get(pushesUrl)).json();
  return pushes.filter(({ data }) => data.product_id === product.id);
}

function waitForLiveUpdates(page) {
  return page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
}

test('a scanned exit below the minimum opens an alert and notifies only the manager', async ({
  app,
  api,
  createApiClient,
  signInAs,
  request,
  pushesUrl,
}) => {
  const product = await createProductNearMinimum(api);
  const managerToken = `ExponentPushToken[${product.id}]`;
  await (await createApiClient('manager')).post('/devices', { token: managerToken });
  await signInAs('staff');

  await app.tap('Record exit');
  await app.scan(BARCODE);
  await app.getField('Quantity').fill('3');
  await app.tap('Take 3 packs');
  await app.openTab('Home');

  await expect(app.getText('9 packs left · minimum 10')).toBeVisible();
  await expect
    .poll(() => listPushes(request, pushesUrl, product))
    .toMatchObject([{ to: managerToken, body: 'Sterile gauze: 9 in stock, minimum 10' }]);
});

test('a tap on a push opens its product in the other center', async ({
  app,
  page,
  createApiClient,
  signInAs,
  request,
  pushesUrl,
}) => {
  const otherCenter = await createApiClient('admin', 1);
  const product = await createProductNearMinimum(otherCenter);
  const registration = page.waitForResponse((response) => response.url().endsWith('/devices'));
  await signInAs('manager');
  await registration;
  await otherCenter.post('/movements/exit', { product_id: product.id, quantity: '3' });
  await expect.poll(() => listPushes(request, pushesUrl, product)).toHaveLength(1);
  const [push] = await listPushes(request, pushesUrl, product);

  await page.evaluate((detail) => {
    window.dispatchEvent(new CustomEvent('fake-push-tap', { detail }));
  }, push.data);

  await expect(page.getByRole('heading', { name: 'Sterile gauze' })).toBeVisible();
  await expect(app.getText('9 packs')).toBeVisible();
});

test("another user's exit updates the open Stock list", async ({ app, api, page, signInAs }) => {
  const product = await createProductNearMinimum(api);
  await Promise.all([waitForLiveUpdates(page), signInAs('staff')]);
  await app.openTab('Stock');
  await expect(app.getText('12 packs')).toBeVisible();

  await api.post('/movements/exit', { product_id: product.id, quantity: '3' });

  await expect(app.getText('9 packs')).toBeVisible();
});
