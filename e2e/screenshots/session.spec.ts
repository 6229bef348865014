import { test } from './fixtures';

test('sign-in', async ({ app, capture, t }) => {
  await app.open();
  await app.getButton(t('session:signIn.submit')).waitFor();
  await capture('sign-in');
});

test('more, as staff', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  await app.openTab(t('session:tabs.MoreTab'));
  await capture('more-staff');
});
