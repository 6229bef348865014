import { test } from './fixtures';
import { REQUEST_STATES, scrollToEnd, stretchResponses } from './support';

const ALERT_DATA = /\/(dashboard|alerts)/;

test('home and alerts, as a manager', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.getText(t('home:attention.title')).waitFor();
  await capture('home');

  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts');
  await scrollToEnd(page);
  await capture('alerts-scrolled');
  await app.tap(page.getByLabel(new RegExp(`^${t('alerts:kinds.expiring')}`)));
  await capture('alerts-expiring');

  await app.tap(t('actions.back'));
  await app.tap(app.getText(t('home:tiles.expiring')));
  await capture('expiring-batches');

  await app.tap(t('actions.back'));
  await page.context().setOffline(true);
  await capture('home-offline');
  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts-offline');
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

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(state, async ({ app, page, signInToDemo, capture, t }) => {
    await interceptRequests(page, ALERT_DATA);
    await signInToDemo('manager');
    await capture(`home-${state}`);
    await app.tap(t('session:header.alerts'));
    await capture(`alerts-${state}`);
  });
}

test('long names and large numbers', async ({ app, page, signInToDemo, capture, t }) => {
  await stretchResponses(page, ALERT_DATA);
  await signInToDemo('manager');
  await app.getText(t('home:attention.title')).waitFor();
  await capture('home-long-names');
  await app.tap(t('home:attention.allAlerts'));
  await capture('alerts-long-names');
});
