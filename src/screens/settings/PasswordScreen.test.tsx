import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function submitPasswords(user, current, next, confirmation = next) {
  await user.paste(screen.getByLabelText('Current password'), current);
  await user.paste(screen.getByLabelText('New password'), next);
  await user.paste(screen.getByLabelText('Repeat new password'), confirmation);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

it('changes the password and closes the form', async () => {
  const { api, user } = await renderApp({ route: 'ChangePassword' });

  await submitPasswords(user, 'test-password', 'new-password');

  expect(api.state.users.manager.password).toBe('new-password');
  expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
});

it('keeps the form when the current password is wrong', async () => {
  const { user } = await renderApp({ route: 'ChangePassword' });

  await submitPasswords(user, 'wrong', 'new-password');

  expect(screen.getByText('The current password is incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});

it.each([
  ['short', 'short', 'Use at least 8 characters'],
  ['new-password', 'new-pasword', 'The two passwords differ'],
])('refuses "%s" confirmed as "%s"', async (next, confirmation, message) => {
  const { api, user } = await renderApp({ route: 'ChangePassword' });

  await submitPasswords(user, 'test-password', next, confirmation);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/password')).toEqual([]);
});
