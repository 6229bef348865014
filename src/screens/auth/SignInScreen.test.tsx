import { FakeApi } from '@dev/fakeApi/FakeApi';
import { advanceTime, navigateTo, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function submitCredentials(user, email, password = 'test-password') {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime();
}

it('opens Home for a user with one center', async () => {
  const { user } = await renderApp({ role: null });

  await submitCredentials(user, 'staff@clinic.example');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('lists the centers and roles of a user with several centers', async () => {
  const { user } = await renderApp({ role: null });

  await submitCredentials(user, 'manager@clinic.example');

  expect(screen.getByRole('button', { name: /Riverside Dental/ })).toHaveTextContent(/Manager/);
  expect(screen.getByRole('button', { name: /Uptown Medical/ })).toHaveTextContent(/Manager/);
});

it('explains the situation to a user without a membership', async () => {
  const { api, user } = await renderApp({ role: null });
  api.state.users.staff.roles = {};

  await submitCredentials(user, 'staff@clinic.example');

  expect(screen.getByText(/does not belong to any center/)).toBeOnTheScreen();
});

it('shows "Incorrect credentials" for a wrong password', async () => {
  const { user } = await renderApp({ role: null });

  await submitCredentials(user, 'staff@clinic.example', 'wrong');

  expect(screen.getByText('Incorrect credentials')).toBeOnTheScreen();
});

it('shows "Account disabled" for a disabled account', async () => {
  const { api, user } = await renderApp({ role: null });
  api.state.users.staff.isDisabled = true;

  await submitCredentials(user, 'staff@clinic.example');

  expect(screen.getByText('Account disabled')).toBeOnTheScreen();
});

it('offers Retry when the server is unreachable', async () => {
  const { api, user } = await renderApp({ role: null });
  api.isReachable = false;
  await submitCredentials(user, 'staff@clinic.example');

  api.isReachable = true;
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('sends no request while a field is empty', async () => {
  const { api, user } = await renderApp({ role: null });

  await submitCredentials(user, 'staff@clinic.example', '');

  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('returns to Sign-in and deletes the token when the session has expired', async () => {
  const { api, device } = await renderApp();
  api.state.loginSessions.clear();

  await navigateTo('CenterPicker');

  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect(await device.tokenStorage.getToken()).toBeNull();
});

it('stays signed in when the app starts with an unreachable server', async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await renderApp({ api });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
