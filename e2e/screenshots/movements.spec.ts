import { test } from './fixtures';

test('Movements', async ({ app, page, t, capture, signInToDemo }) => {
  await signInToDemo('manager');
  await app.tap(page.getByRole('tab').last());
  await app.tap(app.getText(t('movements:list.title')));
  await capture('movements');
  await app.tap(app.getText(/^−\d+$/).first());
  await capture('movement');
  await app.tap(t('actions.close'));
  await app.tap(t('movements:fields.date'));
  await capture('movements-date-filter');
  await app.tap(app.getText(t('movements:filters.lastDays', { count: 30 })));
  await app.tap(t('movements:fields.product'));
  await capture('product-search');
  await app.tap(page.getByRole('dialog').getByText(/^Articaine/));
  await capture('movements-filtered');
});

test('Movements of a new center', async ({ app, page, t, capture, signInAs }) => {
  await signInAs('staff');
  await app.tap(page.getByRole('tab').last());
  await app.tap(app.getText(t('movements:list.title')));
  await capture('movements-empty');
});
