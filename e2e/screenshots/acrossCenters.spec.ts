import { expect, test } from './fixtures';
import { openMenuEntry } from './menu';
import { LONG_NAME } from './support';

const DRESSING = 'Hydrocolloid dressing 10 × 10 cm';

test('forecast', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.tap(new RegExp(`^${t('session:header.alerts')}`));
  const transferButton = app.getButton(t('forecasts:atRisk.transferProduct', { name: DRESSING }));
  await transferButton.scrollIntoViewIfNeeded();
  await capture('at-risk');
  await app.tap(transferButton);
  await capture('transfer-prefilled');
  await app.tap(t('actions.back'));
  await app.tap(app.getText('Composite A2 syringe 4 g').first());
  await app.getText(t('forecasts:chart.today')).scrollIntoViewIfNeeded();
  await capture('stock-chart');
  await app.tap(t('actions.edit'));
  await app.getButton(t('forecasts:levels.apply')).scrollIntoViewIfNeeded();
  await capture('level-suggestion');
});

test('transfers', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'Transfers');
  await capture('transfers');
  await app.tap(page.getByRole('radio', { name: t('transfers:filters.cancelled') }));
  await capture('transfers-no-matches');
  await app.tap(t('transfers:empty.showAll'));
  await app.tap(app.getText(t('transfers:to', { center: 'Northgate Medical' })));
  await capture('transfer-received');
  await app.tap(t('actions.back'));
  await app.tap(app.getText(t('transfers:from', { center: 'Northgate Medical' })));
  await capture('transfer-incoming');
  await app.tap(app.getText(t('transfers:receipt.chooseProduct')));
  await app.tap(app.getText('Alginate 500 g'));
  await page.locator('input[inputmode=decimal]').fill('1,2,3');
  await capture('transfer-other-unit');
  await app.tap(app.getText(t('transfers:receipt.createProduct')));
  await app.tap(t('transfers:receipt.confirm'));
  await capture('transfer-confirmation');
});

test('new transfer', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'Transfers');
  await app.tap(t('transfers:new'));
  await capture('transfer-new');
  await app.tap(t('documents:addProduct'));
  await app.tap(app.getText('Composite A2 syringe 4 g'));
  await app.tap(app.getText(t('transfers:form.earliestExpiry')));
  await capture('transfer-lot-choice');
  await app.tap(page.getByRole('radio').last());
  await app.getField(t('transfers:form.destination')).selectOption({ label: 'Northgate Medical' });
  await page.locator('input[inputmode=decimal]').fill('250000');
  await app.tap(t('transfers:form.send'));
  await capture('transfer-short-stock');
});

test('outgoing transfer with a long name and a recalled lot', async ({
  app,
  page,
  apiUrl,
  signInToDemo,
  capture,
  t,
}) => {
  await page.route(`${apiUrl}/transfers/*`, async (route) => {
    const transfer = await (await route.fetch()).json();
    Object.assign(transfer.lines[0], {
      product_name: LONG_NAME,
      quantity: '125000',
      is_recalled: true,
    });
    await route.fulfill({ json: transfer });
  });
  await signInToDemo('manager', 'Northgate Medical');
  await openMenuEntry(app, t, 'Transfers');
  await app.tap(app.getText(t('transfers:to', { center: 'Riverside Dental' })));
  await capture('transfer-outgoing');
  await page.context().setOffline(true);
  await capture('transfer-offline');
});

test('empty center', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager', 'Lumen Aesthetics');
  await openMenuEntry(app, t, 'Transfers');
  await capture('transfers-empty');
  await app.tap(t('actions.back'));
  await app.tap(app.getText(t('recalls:trace.title')));
  await capture('lot-trace-empty');
});

test('lot trace and recall', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'LotTrace');
  await capture('lot-trace-start');
  const lotField = app.getField(t('recalls:trace.placeholder'));
  await lotField.fill('X999');
  await expect(app.getText(t('recalls:trace.notFound', { lot: 'X999' }))).toBeVisible();
  await capture('lot-trace-no-matches');
  await lotField.fill('D7730');
  await expect(app.getText(t('recalls:trace.history'))).toBeVisible();
  await capture('lot-trace');
  await app.tap(t('recalls:trace.recall'));
  await capture('recall-new');
  await app.tap(t('actions.back'));
  await lotField.fill('H2291');
  await expect(app.getText('Heparin flush 5 ml').first()).toBeVisible();
  await capture('lot-trace-recalled');
  await app.tap(app.getText(t('recalls:statuses.recalled')).first());
  await capture('recall');
  await app.tap(t('recalls:lifting.action'));
  await capture('recall-lifting');
});

test('recall with a proposed match', async ({ app, page, apiUrl, signInToDemo, capture, t }) => {
  await page.route(`${apiUrl}/recalls/preview`, async (route) => {
    const coverage = await (await route.fetch()).json();
    const target = { ...coverage.covered.shift(), product_name: LONG_NAME };
    coverage.uncovered.push({ ...target, reason: 'proposed_match', target });
    await route.fulfill({ json: coverage });
  });
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'LotTrace');
  await app.getField(t('recalls:trace.placeholder')).fill('D7730');
  await app.tap(t('recalls:trace.recall'));
  await app.tap(page.getByRole('checkbox'));
  await capture('recall-proposed-match');
});

test('lifted recall', async ({ app, page, apiUrl, signInToDemo, capture, t }) => {
  await page.route(`${apiUrl}/recalls/*`, async (route) => {
    const recall = await (await route.fetch()).json();
    const lifting = { lifted_at: new Date().toISOString(), lifted_by_name: 'Elena Vidal' };
    await route.fulfill({ json: { ...recall, ...lifting, covered: [] } });
  });
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'LotTrace');
  await app.tap(app.getText('Heparin flush 5 ml'));
  await capture('recall-lifted');
});

test('long list of stock at risk', async ({ app, page, apiUrl, signInToDemo, capture, t }) => {
  await page.route(`${apiUrl}/forecasts/at-risk*`, async (route) => {
    const lot = (await (await route.fetch()).json()).items.at(-1);
    const items = [...'ABCDEF'].map((name) => ({ ...lot, lot: name, product_name: LONG_NAME }));
    await route.fulfill({ json: { items, next_cursor: null } });
  });
  await signInToDemo('manager');
  await app.tap(new RegExp(`^${t('session:header.alerts')}`));
  await app.tap(t('forecasts:atRisk.seeAll'));
  await capture('at-risk-list');
});

test('staff', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  await openMenuEntry(app, t, 'LotTrace');
  await app.tap(app.getText('Heparin flush 5 ml'));
  await capture('recall-staff');
  await app.tap(t('actions.back'));
  await app.tap(t('actions.back'));
  await app.tap(app.getText(t('transfers:title')));
  await app.tap(app.getText(t('transfers:from', { center: 'Northgate Medical' })));
  await capture('transfer-staff');
});

test('lot trace while loading and failing', async ({
  app,
  page,
  apiUrl,
  signInToDemo,
  capture,
  t,
}) => {
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'LotTrace');
  const lotField = app.getField(t('recalls:trace.placeholder'));
  await page.route(`${apiUrl}/lot-trace?lot=D7730`, () => {});
  await lotField.fill('D7730');
  await capture('lot-trace-loading');
  await page.route(`${apiUrl}/lot-trace?lot=H2291`, (route) =>
    route.fulfill({ status: 409, json: { code: 'unknown', detail: '', params: {} } }),
  );
  await lotField.fill('H2291');
  await expect(app.getButton(t('actions.retry'))).toBeVisible();
  await capture('lot-trace-error');
});
