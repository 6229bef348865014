import { test } from './fixtures';
import { LONG_NAME, REQUEST_STATES } from './support';

const GTIN = '08437719042656';
const PRODUCT_NAMES = ['Composite A2 syringe 4 g', 'Gauze 10 × 10 cm, sterile', LONG_NAME];

async function openStockCounts(app, t) {
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(t('stockCounts:list.title'));
}

test('stock counts', async ({ api, app, signInAs, capture, t }) => {
  for (const name of PRODUCT_NAMES) {
    const { id } = await api.post('/products', { name, unit: 'pack' });
    const entry = { product_id: id, expiry_date: '2031-04-30' };
    await api.post('/movements/entry', { ...entry, quantity: 10, lot: 'B1721' });
    await api.post('/movements/entry', { ...entry, quantity: 124000, lot: 'C0418' });
  }
  await signInAs('manager');
  await openStockCounts(app, t);
  await app.getText(t('stockCounts:list.emptyTitle')).waitFor();
  await capture('counts-empty');

  await app.tap(t('stockCounts:new.title'));
  await capture('count-new');
  await app.tap(app.getText(t('stockCounts:new.scopes.products')));
  await capture('count-new-products');
  await app.tap(app.getText(t('stockCounts:new.scopes.center')));
  await app.tap(t('stockCounts:new.start'));
  await app.getText(PRODUCT_NAMES[2]).waitFor();
  await capture('count-open');

  await app.tap(app.getText(PRODUCT_NAMES[0]));
  await app
    .getField(t('stockCounts:form.quantityLabel', { lot: t('lots.named', { lot: 'B1721' }) }))
    .fill('9');
  await capture('count-form');
  await app.tap(t('stockCounts:form.addLot'));
  await capture('count-found-lot');
  await app.tap(t('actions.cancel'));
  await app.tap(t('stockCounts:form.save'));
  await app.tap(t('stockCounts:review'));
  await capture('count-review');
  await app.tap(t('stockCounts:post.action'));
  await capture('count-post');
  await app.tap(
    app.page.getByRole('dialog').getByRole('button', { name: t('stockCounts:post.action') }),
  );
  await capture('counts');
  await app.tap(/SC-0001/);
  await capture('count-posted');
});

test('a stock count, as staff', async ({ api, app, page, signInAs, capture, t }) => {
  const { id } = await api.post('/products', { name: 'Gauze', unit: 'pack', barcode: GTIN });
  await api.post('/movements/entry', { product_id: id, quantity: 10, lot: 'B1721' });
  await api.post('/products', { name: 'Masks' });
  await api.post('/stock-counts', {});
  await signInAs('staff');
  await app.getButton(/SC-0001/).waitFor();
  await capture('home-in-progress');

  await app.tap(/SC-0001/);
  await app.tap(t('stockCounts:scanPackage'));
  await app.scan(`(01)${GTIN}(17)310430(10)NEW7`);
  await capture('count-scanned-lot');
  await app.tap(t('stockCounts:form.save'));
  await app.tap(t('actions.done'));
  await app.tap(t('stockCounts:review'));
  await capture('count-review-staff');
  await app.getField(t('products:search.placeholder')).fill('zzz');
  await app.getText(t('lists.noMatches')).waitFor();
  await capture('count-no-matches');
  await app.tap(t('lists.clearFilters'));
  await page.context().setOffline(true);
  await capture('count-offline');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`stock counts, ${state}`, async ({ app, page, signInToDemo, capture, t }) => {
    await interceptRequests(page, /\/stock-counts/);
    await signInToDemo('staff');
    await openStockCounts(app, t);
    await capture(`counts-${state}`);
  });
}
