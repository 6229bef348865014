import { FakeApi } from '@dev/fakeApi/FakeApi';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function signInOnSpanishPhone(api) {
  const device = createFakeDevice();
  device.system.getLanguageCode = () => 'es';
  const { user } = await renderApp({ api, device, role: null });
  await user.paste(screen.getByLabelText(/^Correo/), 'staff@clinic.example');
  await user.paste(screen.getByLabelText('Contraseña'), 'test-password');
  await user.press(screen.getByRole('button', { name: 'Iniciar sesión' }));
}

it("keeps the phone's language after the first sign-in", async () => {
  await signInOnSpanishPhone(new FakeApi());

  expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeOnTheScreen();
});

it('switches to a language that the user has chosen', async () => {
  const api = new FakeApi();
  api.state.users.staff.isLanguageChosen = true;

  await signInOnSpanishPhone(api);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
