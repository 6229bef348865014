import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { setAppState } from '@dev/testing/setAppState';
import { screen } from '@testing-library/react-native';

const PUSH_TOKEN = 'ExponentPushToken[test-device]';

let api;
let device;

beforeEach(() => {
  api = new FakeApi();
  addProduct(api.state);
  device = createFakeDevice();
});

it('registers the token when the permission is granted', async () => {
  await renderApp({ api, device });

  expect(api.state.devices.has(PUSH_TOKEN)).toBe(true);
});

it('creates the channel that the server sends to', async () => {
  await renderApp({ api, device });

  expect(device.push.configureChannel).toHaveBeenCalledWith({ id: 'alerts', name: 'Stock alerts' });
});

it('does not prompt by itself', async () => {
  device.push.status = 'undetermined';

  await renderApp({ api, device });

  expect(device.push.requestPermission).not.toHaveBeenCalled();
});

it('registers once a manager turns notifications on from Home', async () => {
  device.push.status = 'undetermined';
  const { user } = await renderApp({ api, device });

  await user.press(screen.getByRole('button', { name: 'Turn on notifications' }));
  await advanceTime();

  expect(api.state.devices.has(PUSH_TOKEN)).toBe(true);
  expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
});

it('does not offer notifications to staff', async () => {
  device.push.status = 'undetermined';

  await renderApp({ api, device, role: 'staff' });

  expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
});

it('registers on return from the system settings', async () => {
  device.push.status = 'denied';
  await renderApp({ api, device });

  await setAppState('background');
  device.push.status = 'granted';
  await setAppState('active');
  await advanceTime();

  expect(api.state.devices.has(PUSH_TOKEN)).toBe(true);
});

it('registers when the connection returns after an offline start', async () => {
  await device.connectivity.setConnected(false);
  await renderApp({ api, device });

  await device.connectivity.setConnected(true);
  await advanceTime();

  expect(api.state.devices.has(PUSH_TOKEN)).toBe(true);
});

describe('the status in Settings', () => {
  it('opens the system settings after a denial', async () => {
    device.push.status = 'denied';
    const { user } = await renderApp({ api, device, route: 'Settings' });

    await user.press(screen.getByText(/^Off\. Tap to allow/));

    expect(device.system.openSettings).toHaveBeenCalled();
  });

  it('offers another attempt when no token could be obtained', async () => {
    device.push.getToken = jest
      .fn(device.push.getToken)
      .mockRejectedValueOnce(new Error('no token'));
    const { user } = await renderApp({ api, device, route: 'Settings' });

    await user.press(screen.getByText(/could not be set up/));

    expect(await screen.findByText(/^On for low stock/)).toBeOnTheScreen();
  });

  it('explains a build without push', async () => {
    device.push.isAvailable = false;

    await renderApp({ api, device, route: 'Settings' });

    expect(screen.getByText('Not available in this version of the app')).toBeOnTheScreen();
  });
});
