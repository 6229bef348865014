import type { ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const GAUZE = { name: 'Sterile gauze', unit: 'pack', barcode: '08437719296288' };
const PACKAGE_CODE = `(01)${GAUZE.barcode}(10)L1`;
const DAY_MS = 86_400_000;

/** Creates the product in the client's center, with an entry of lot L1 and optionally an exit. */
async function stockGauze(api: ApiClient, receivedQuantity: number, usedQuantity = 0) {
  const { id } = await api.post('/products', GAUZE);
  const expiryDate = new Date(Date.now() + 20 * DAY_MS).toISOString().slice(0, 10);
  const entry = { product_id: id, quantity: receivedQuantity, lot: 'L1', expiry_date: expiryDate };
  await api.post('/movements/entry', entry);
  if (usedQuantity) await api.post('/movements/exit', { product_id: id, quantity: usedQuantity });
  return { getStock: async () => (await api.get(`/products/${id}`)).total_quantity };
}

async function openFromMenu(app: AppDriver, title: string) {
  await app.openTab('More');
  await app.tap(app.getText(title));
}

test('one recall withdraws a lot in two centers, and lifting it restores both', async ({
  app,
  api,
  page,
  createApiClient,
  signInAs,
}) => {
  const riverside = await stockGauze(api, 10, 4);
  const northgate = await stockGauze(await createApiClient('manager', 1), 3);
  const getStocks = () => Promise.all([riverside.getStock(), northgate.getStock()]);
  await signInAs('manager');

  await test.step('trace the lot of a scanned package', async () => {
    await openFromMenu(app, 'Lot trace');
    await app.tap('Scan a package');
    await app.scan(PACKAGE_CODE);
    await expect(app.getText('10 received · 4 used')).toBeVisible();
    await expect(app.getText('3 received · 0 used')).toBeVisible();
  });

  await test.step('export the trace', async () => {
    const download = page.waitForEvent('download');
    await app.tap('Export');
    expect((await download).suggestedFilename()).toBe('lot-L1.xlsx');
  });

  await test.step('recall it', async () => {
    await app.tap('Recall lot');
    await app.tap('Recall now');
    await expect(app.getText('Do not use this lot')).toBeVisible();
    expect(await getStocks()).toEqual(['0', '0']);
  });

  await test.step('a scan of the package warns', async () => {
    await app.tap('Back');
    await app.tap('Back');
    await app.openTab('Scan');
    await app.scan(PACKAGE_CODE);
    await expect(app.getText('Recalled. Do not use.')).toBeVisible();
  });

  await test.step('lift the recall', async () => {
    await app.tap('View recall');
    await app.tap('Lift recall');
    await app.tap('Restore stock');
    await expect(app.getText('Lifted by Test manager')).toBeVisible();
    expect(await getStocks()).toEqual(['6', '3']);
  });
});

test('stock at risk becomes a confirmed transfer', async ({
  app,
  api,
  createApiClient,
  signInAs,
}) => {
  const northgateApi = await createApiClient('manager', 1);
  const riverside = await stockGauze(api, 12);
  const northgate = await stockGauze(northgateApi, 30, 30);
  await api.post('/test/backdate?days=30');
  await northgateApi.post('/test/backdate?days=30');
  await signInAs('manager');

  await test.step('send the suggested transfer', async () => {
    await app.tap(/^Alerts/);
    await expect(app.getText('Northgate Medical would use 12 packs in time')).toBeVisible();
    await app.tap('Transfer Sterile gauze');
    await app.tap('Send transfer');
    await expect(app.getText('On its way to Northgate Medical')).toBeVisible();
  });

  await test.step('the alert is gone', async () => {
    await app.tap('Back');
    await expect(app.getText('All clear')).toBeVisible();
    await expect(app.getText('May expire unused')).toBeHidden();
  });

  await test.step('confirm it in the other center', async () => {
    await app.tap('Back');
    await app.tap('Riverside Dental, change center');
    await app.tap(app.getText('Northgate Medical'));
    await openFromMenu(app, 'Transfers');
    await app.tap(app.getText('From Riverside Dental'));
    await app.tap('Confirm arrival');
    await app.tap('Add to stock');
    await expect(app.getText('Received at Northgate Medical')).toBeVisible();
  });

  expect([await riverside.getStock(), await northgate.getStock()]).toEqual(['0', '12']);
});
