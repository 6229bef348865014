import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { navigateTo, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

afterEach(() => jest.restoreAllMocks());

it("shows Sign-in in the device's language", async () => {
  const device = createFakeDevice();
  device.system.getLanguageCode = () => 'es';

  await renderApp({ device, role: null });

  expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
});

it('shows Sign-in when secure storage cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const device = createFakeDevice();
  device.tokenStorage.getToken = () => Promise.reject(new Error('Could not decrypt'));

  await renderApp({ device });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(device.system.hideSplashScreen).toHaveBeenCalled();
});

it('offers a way back to Home after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { user } = await renderApp();
  const missingParams = undefined;
  await navigateTo('CenterEditor', missingParams);

  await user.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
