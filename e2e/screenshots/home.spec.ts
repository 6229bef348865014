import { test } from './fixtures';

const FAILURE = { status: 400, json: { code: 'unknown', detail: '', params: {} } };
const ALERT_DATA = /\/(dashboard|alerts)/;

test('home and alerts, as a manager', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.getText(t('home:attention.title')).waitFor();
  await capture('home');

  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts');
  await app.getText(t('alerts:urgencies.below_min')).evaluate((node) => node.scrollIntoView());
  await capture('alerts-scrolled');
  await app.tap(page.getByLabel(new RegExp(`^${t('alerts:kinds.expiring')}`)));
  await capture('alerts-expiring');

  await app.tap(t('actions.back'));
  await app.tap(app.getText(t('home:tiles.expiring')));
  await capture('expiring-batches');
});

test('home and alerts, as staff', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  await app.getText(t('home:attention.title')).waitFor();
  await capture('home-staff');
  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts-staff');
});

test('an empty center', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('admin', 'Lumen Aesthetics');
  await app.getText(t('home:firstSteps.title')).waitFor();
  await capture('home-empty');
  await app.tap(t('session:header.alerts'));
  await capture('alerts-empty');
});

test('the offer of notifications', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager', undefined, { push: 'undetermined' });
  await app.getButton(t('alerts:push.turnOn')).scrollIntoViewIfNeeded();
  await capture('home-push-prompt');
  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts-push-prompt');
});

test('offline', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.getText(t('home:attention.title')).waitFor();
  await page.context().setOffline(true);
  await capture('home-offline');
  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts-offline');
});

for (const [state, handleRoute] of Object.entries({
  loading: () => {},
  error: (route) => route.fulfill(FAILURE),
})) {
  test(state, async ({ app, page, signInToDemo, capture, t }) => {
    await page.route(ALERT_DATA, handleRoute);
    await signInToDemo('manager');
    await capture(`home-${state}`);
    await app.tap(t('session:header.alerts'));
    await capture(`alerts-${state}`);
  });
}

test('long names and large numbers', async ({ app, page, signInToDemo, capture, t }) => {
  await page.route(ALERT_DATA, async (route) => {
    const response = await route.fetch();
    const name = 'Absorbable braided polyglactin suture 4-0, reverse cutting needle 19 mm, violet';
    const body = (await response.text())
      .replace(/"product_name":"[^"]*"/g, `"product_name":"${name}"`)
      .replace(/quantity":"[^"]*"/g, 'quantity":"123456.5"')
      .replace(/_count":\d+/g, '_count":4321');
    await route.fulfill({ response, body });
  });
  await signInToDemo('manager');
  await app.getText(t('home:attention.title')).waitFor();
  await capture('home-long-names');
  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts-long-names');
});
