import { test } from './fixtures';

test('more and centers, as admin', async ({ app, signInToDemo, capture, context, t }) => {
  await signInToDemo('admin');
  await app.openTab(t('session:tabs.MoreTab'));
  await capture('more-admin');

  await app.tap(t('session:menu.Centers.title'));
  await capture('centers');
  await app.tap(app.getText('Riverside Dental'));
  await capture('center-editor');
  await app.tap(t('settings:centers.timeZone'));
  await app.getField(t('settings:centers.searchTimeZones')).fill('europe');
  await capture('center-editor-time-zone');

  await app.tap(t('common:actions.close'));
  await context.setOffline(true);
  await capture('center-editor-offline');
});

test('settings', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(t('session:menu.Settings.title'));
  await capture('settings');

  for (const name of ['expiryWarning', 'language'] as const) {
    await app.tap(app.getText(t(`settings:${name}.title`)));
    await capture(`settings-${name}`);
    await app.tap(t('common:actions.close'));
  }
  await app.tap(t('settings:name.edit'));
  await capture('settings-name');
  await app.tap(t('common:actions.close'));

  await app.tap(t('session:signOut.action'));
  await capture('settings-sign-out');
  await app.tap(t('common:actions.cancel'));

  await app.tap(app.getText(t('settings:password.title')));
  await app.tap(t('common:actions.save'));
  await capture('settings-password');
});

test('long center names', async ({ app, signInToDemo, capture, page, t }) => {
  const name = 'Clínica Universitaria de Odontología y Cirugía Maxilofacial Nuestra Señora del Río';
  await page.route('**/centers?*', async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({
      response,
      json: { items: items.map((center) => ({ ...center, name })), next_cursor: null },
    });
  });
  await signInToDemo('staff');
  await app.openTab(t('session:tabs.MoreTab'));
  await capture('more-long-name');

  await app.tap(t('session:centers.change', { name }));
  await capture('center-picker-long-name');
});
