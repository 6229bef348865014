import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function saveExpiryWarning(user, days) {
  await user.press(screen.getByText('Expiry warning'));
  await user.paste(screen.getByLabelText('Days'), days);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

it('shows the profile, the active center and the default expiry warning', async () => {
  await renderApp({ route: 'Settings' });

  expect(screen.getByText('Marta Manager')).toBeOnTheScreen();
  expect(screen.getByText('Manager · Clinic')).toBeOnTheScreen();
  expect(screen.getByText('30 days before expiry')).toBeOnTheScreen();
});

it('saves the expiry warning window', async () => {
  const { api, user } = await renderApp({ route: 'Settings' });

  await saveExpiryWarning(user, '45');

  expect(api.state.users.manager.profile.expiry_warning_days).toBe(45);
  expect(screen.getByText('45 days before expiry')).toBeOnTheScreen();
});

it.each(['0', '366', '1.5', ''])('refuses "%s" as the expiry warning window', async (days) => {
  const { api, user } = await renderApp({ route: 'Settings' });

  await saveExpiryWarning(user, days);

  expect(screen.getByText('Enter a whole number from 1 to 365')).toBeOnTheScreen();
  expect(api.getRequests('patch', '/profile')).toEqual([]);
});

it('saves a new display name', async () => {
  const { user } = await renderApp({ route: 'Settings' });

  await user.press(screen.getByRole('button', { name: 'Edit your name' }));
  await user.paste(screen.getByLabelText('Name'), ' Marta Ruiz ');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Marta Ruiz')).toBeOnTheScreen();
});

it('switches the app to the chosen language', async () => {
  const { user } = await renderApp({ route: 'Settings' });

  await user.press(screen.getByText('Language'));
  await user.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Aviso de caducidad')).toBeOnTheScreen();
  expect(screen.getByText('Cambios guardados')).toBeOnTheScreen();
});

it('says why Save is disabled while offline', async () => {
  const { device, user } = await renderApp({ route: 'Settings' });
  await device.connectivity.setConnected(false);

  await user.press(screen.getByText('Expiry warning'));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Connection needed to save changes')).toBeOnTheScreen();
});
