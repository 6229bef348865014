import { test } from './fixtures';
import { REQUEST_STATES, stretchResponses } from './support';

const MOVEMENT_DATA = /\/movements/;

async function openMovements(app, t) {
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(t('movements:list.title'));
}

test('Movements', async ({ app, page, t, capture, signInToDemo }) => {
  await signInToDemo('manager');
  await openMovements(app, t);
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
  await app.tap(t('movements:fields.type'));
  await capture('movements-type-filter');
  await app.tap(page.getByRole('radio', { name: t('movements:kinds.adjustment') }));
  await capture('movements-no-matches');
  await app.tap(t('lists.clearFilters'));
  await page.context().setOffline(true);
  await capture('movements-offline');
});

test('Movements of a new center', async ({ app, t, capture, signInAs }) => {
  await signInAs('staff');
  await openMovements(app, t);
  await capture('movements-empty');
});

for (const [state, interceptRequests] of [...REQUEST_STATES, ['long', stretchResponses] as const]) {
  test(`Movements, ${state}`, async ({ app, page, t, capture, signInToDemo }) => {
    await interceptRequests(page, MOVEMENT_DATA);
    await signInToDemo('staff');
    await openMovements(app, t);
    await capture(`movements-${state}`);
  });
}
