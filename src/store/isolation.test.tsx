import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct, describeProduct } from '@dev/fakeApi/records/products';
import { advanceTime, navigateTo, renderApp, restartApp } from '@dev/testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

function createApi() {
  const api = new FakeApi();
  addProduct(api.state, { name: 'Nitrile gloves', center_id: api.state.centers[0].id });
  addProduct(api.state, { name: 'Face masks', center_id: api.state.centers[1].id });
  return api;
}

async function switchToSecondCenter(user) {
  await user.press(screen.getByRole('button', { name: 'Riverside Dental, change center' }));
  await user.press(screen.getByText('Uptown Medical'));
  await navigateTo('StockTab');
}

async function signOut(user) {
  await navigateTo('Settings');
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime(2_000);
}

async function dumpAsyncStorage() {
  await advanceTime(1_000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('switching center', () => {
  it("lists only the new center's data", async () => {
    const { user } = await renderApp({ api: createApi(), route: 'StockTab' });

    await switchToSecondCenter(user);

    expect(screen.getByText('Face masks')).toBeOnTheScreen();
    expect(screen.queryByText('Nitrile gloves', { includeHiddenElements: true })).toBeNull();
  });

  it("shows none of the former center's cache while offline", async () => {
    const { device, user } = await renderApp({ api: createApi(), route: 'StockTab' });
    await device.connectivity.setConnected(false);

    await switchToSecondCenter(user);

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });

  it('drops a late response of the former center', async () => {
    const api = createApi();
    api.stub('get', '/products', async (context) => {
      const product = api.state.products.find(({ center_id }) => center_id === context.centerId);
      if (product.name === 'Nitrile gloves')
        await new Promise((resolve) => setTimeout(resolve, 5_000));
      return { items: [describeProduct(context, product)], next_cursor: null };
    });
    const { user } = await renderApp({ api, route: 'StockTab' });

    await switchToSecondCenter(user);
    await advanceTime(5_000);

    expect(screen.getByText('Face masks')).toBeOnTheScreen();
    expect(await dumpAsyncStorage()).not.toContain('Nitrile gloves');
  });

  it('keeps the chosen center after a restart', async () => {
    const app = await renderApp({ api: createApi(), route: 'StockTab' });
    await switchToSecondCenter(app.user);

    await restartApp(app);
    await navigateTo('StockTab');

    expect(screen.getByText('Face masks')).toBeOnTheScreen();
  });

  it('opens the picker when the membership of the active center is removed', async () => {
    const { api } = await renderApp({ api: createApi() });
    delete api.state.users.manager.roles[api.state.centers[0].id];

    await navigateTo('Movements');

    expect(await screen.findByText('Choose a center')).toBeOnTheScreen();
    expect(screen.queryByText('Riverside Dental')).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('ends the login session on the server', async () => {
    const { api, user } = await renderApp();

    await signOut(user);

    expect(api.state.loginSessions.size).toBe(0);
  });

  it('clears the push token when the server is unreachable', async () => {
    const { api, device, user } = await renderApp();
    api.isReachable = false;

    await signOut(user);

    expect(device.push.clearToken).toHaveBeenCalled();
  });

  it.each([true, false])(
    'leaves nothing on the device (server reachable: %s)',
    async (isReachable) => {
      const { api, device, user } = await renderApp({ api: createApi() });
      expect(await dumpAsyncStorage()).toContain('Nitrile gloves');
      api.isReachable = isReachable;

      await signOut(user);

      expect(await AsyncStorage.getAllKeys()).toEqual([]);
      expect(await device.tokenStorage.getToken()).toBeNull();
    },
  );
});

describe('signing in', () => {
  async function signInAsStaff(user) {
    await user.paste(screen.getByLabelText('Email'), 'staff@clinic.example');
    await user.paste(screen.getByLabelText('Password'), 'test-password');
    await user.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByRole('tab', { name: 'Home' });
  }

  it('puts neither the token nor the password in AsyncStorage', async () => {
    const { device, user } = await renderApp({ api: createApi(), role: null });

    await signInAsStaff(user);

    const storedText = await dumpAsyncStorage();
    expect(storedText).toContain('Nitrile gloves');
    expect(storedText).not.toContain(await device.tokenStorage.getToken());
    expect(storedText).not.toContain('test-password');
  });

  it('keeps no row of a former user whose session expired', async () => {
    const { api, user } = await renderApp({ api: createApi(), route: 'StockTab' });
    await switchToSecondCenter(user);
    expect(await dumpAsyncStorage()).toContain('Face masks');
    api.state.loginSessions.clear();
    await navigateTo('CenterPicker');

    await signInAsStaff(user);

    expect(await dumpAsyncStorage()).not.toMatch(/Face masks|Marta Manager/);
  });
});
