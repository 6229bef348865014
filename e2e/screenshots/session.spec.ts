import { test } from './fixtures';

test('sign-in', async ({ app, capture, context, t }) => {
  await app.open();
  await app.getButton(t('session:signIn.submit')).waitFor();
  await capture('sign-in');

  await app.getField(t('session:signIn.email')).fill('name@clinic.example');
  await app.getField(t('session:signIn.password')).fill('wrong-password');
  await app.tap(t('session:signIn.submit'));
  await app.getText(t('session:errors.incorrect_credentials')).waitFor();
  await capture('sign-in-refused');

  await context.setOffline(true);
  await app.tap(t('session:signIn.submit'));
  await capture('sign-in-offline');
});

test('center picker', async ({ app, signInToDemo, capture, page, t }) => {
  await signInToDemo('manager');
  await app.openTab(t('session:tabs.MoreTab'));
  await app.tap(t('session:centers.change', { name: 'Riverside Dental' }));
  await capture('center-picker');

  await page.route('**/centers?*', async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { items: [], next_cursor: null } });
  });
  await page.reload();
  await app.getText(t('session:centers.noneTitle')).waitFor();
  await capture('center-picker-empty');
});

test('more, as staff', async ({ app, signInToDemo, capture, context, t }) => {
  await signInToDemo('staff');
  await app.openTab(t('session:tabs.MoreTab'));
  await capture('more-staff');
  await context.setOffline(true);
  await capture('more-offline');
});
