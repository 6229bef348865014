import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { saveAccount } from '@/store/sessionStorage';

import { FakeApi } from '../fakeApi/FakeApi';
import { createLoginSession, getUserCenters } from '../fakeApi/routes/accounts';
import { createFakeDevice } from './createFakeDevice';

/** Advances the fake timers and lets the resulting requests and renders finish. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function navigateTo(name, params?) {
  const isTab = name.endsWith('Tab');
  await act(async () =>
    isTab
      ? navigationRef.navigate('Tabs', { screen: name, params })
      : navigationRef.navigate(name, params),
  );
  await advanceTime();
}

async function storeSession(api, device, role) {
  const user = api.state.users[role];
  const centers = getUserCenters(api.state, user);
  await device.tokenStorage.setToken(createLoginSession(api.state, user));
  await saveAccount({ profile: user.profile, centers, activeCenterId: centers[0]?.id ?? null });
}

/**
 * Starts the whole app against a `FakeApi`, signed in as `role` in the first center, and opens
 * `route`. With `role: null` it starts from whatever `device` and AsyncStorage already hold.
 */
export async function renderApp({
  api = new FakeApi(),
  device = createFakeDevice(),
  role = 'manager',
  route = undefined,
  params = undefined,
  createWebSocket = () => ({ send() {}, close() {}, addEventListener() {} }),
} = {}) {
  if (role) await storeSession(api, device, role);
  render(
    <App dependencies={{ apiUrl: api.url, httpAdapter: api.adapter, createWebSocket, device }} />,
  );
  await advanceTime();
  await advanceTime();
  if (route) await navigateTo(route, params);
  return { api, device, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Closes the app once its cache is stored, and starts it again on the same device. */
export async function restartApp({ api, device }) {
  await advanceTime(1_000);
  screen.unmount();
  return renderApp({ api, device, role: null });
}
