import { test } from './fixtures';

const PRODUCT_NAMES = [
  'Composite A2 syringe 4 g',
  'Gauze 10 × 10 cm, sterile',
  'Sterilization pouches, self-sealing, with dual chemical indicator, 90 × 230 mm',
];

test('stock counts', async ({ api, app, signInAs, capture, t }) => {
  for (const name of PRODUCT_NAMES) {
    const { id } = await api.post('/products', { name, unit: 'pack' });
    const entry = { product_id: id, expiry_date: '2031-04-30' };
    await api.post('/movements/entry', { ...entry, quantity: 10, lot: 'B1721' });
    await api.post('/movements/entry', { ...entry, quantity: 124000, lot: 'C0418' });
  }
  await signInAs('manager');
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(app.getText(t('stockCounts:list.title')));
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
  await app.tap(t('stockCounts:keepCounting'));
  await app.tap(t('actions.back'));
  await capture('counts');
});
