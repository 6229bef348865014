import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { createLoginSession } from '@dev/fakeApi/routes/accounts';
import { advanceTime, navigateTo, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const BARCODE = 'GAUZE-10';
const MANAGER_PUSH_TOKEN = 'ExponentPushToken[manager]';

describe('a scanned exit of 3 from a stock of 12 with a minimum of 10', () => {
  let api;
  let product;

  beforeEach(async () => {
    api = new FakeApi();
    product = addProduct(api.state, {
      unit: 'pack',
      min_level: '10',
      max_level: '30',
      barcodes: [{ code: BARCODE, unit_count: '1' }],
      lots: [{ quantity: '12' }],
    });
    const managerSession = createLoginSession(api.state, api.state.users.manager);
    api.state.devices.set(MANAGER_PUSH_TOKEN, managerSession);
    const { user, device } = await renderApp({ api, role: 'staff' });

    await user.press(screen.getByRole('button', { name: 'Record exit' }));
    await device.camera.scan(BARCODE);
    await user.paste(await screen.findByLabelText('Quantity'), '3');
    await advanceTime(500);
    await user.press(await screen.findByRole('button', { name: 'Take 3 packs' }));
    await advanceTime();
  });

  it('leaves 9 and opens a below-minimum alert', async () => {
    await navigateTo('Alerts');

    expect(screen.getByText('9 packs left · minimum 10')).toBeOnTheScreen();
  });

  it('notifies the manager and not the staff member', () => {
    expect(api.state.pushes).toMatchObject([
      { to: MANAGER_PUSH_TOKEN, data: { kind: 'below_min', product_id: product.id } },
    ]);
  });
});
