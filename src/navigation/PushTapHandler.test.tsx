import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { navigationRef } from './navigationRef';

let api;
let device;

beforeEach(() => {
  api = new FakeApi();
  device = createFakeDevice();
});

/** Returns the data of a push for a new product in the center at `centerIndex`. */
function createProductPush(centerIndex) {
  const center_id = api.state.centers[centerIndex].id;
  const product = addProduct(api.state, { name: 'Saline', center_id });
  return { kind: 'below_min', center_id, product_id: product.id };
}

async function tapPush(data) {
  await device.push.tap(data);
  await advanceTime();
}

describe.each([
  ['the active center', 0],
  ['another center', 1],
])('a push of %s', (_name, centerIndex) => {
  it('opens its product', async () => {
    const data = createProductPush(centerIndex);
    await renderApp({ api, device, route: 'Alerts' });

    await tapPush(data);

    expect(await screen.findByRole('heading', { name: 'Saline' })).toBeOnTheScreen();
  });

  it('opens its product from a cold start', async () => {
    device.push.launchData = createProductPush(centerIndex);

    await renderApp({ api, device });

    expect(await screen.findByRole('heading', { name: 'Saline' })).toBeOnTheScreen();
  });
});

it.each([
  [{ kind: 'below_min_summary' }, { name: 'Alerts' }],
  [{ kind: 'expiry_digest' }, { name: 'ExpiringBatches' }],
  [
    { kind: 'note_ready', delivery_note_id: '1' },
    { name: 'NoteVerification', params: { noteId: '1' } },
  ],
  [
    { kind: 'lot_recalled', recall_id: '1' },
    { name: 'RecallDetail', params: { recallId: '1' } },
  ],
  [
    { kind: 'transfer_incoming', transfer_id: '1' },
    { name: 'TransferDetail', params: { transferId: '1' } },
  ],
])('opens the screen of %j', async (data, route) => {
  await renderApp({ api, device });

  await tapPush({ ...data, center_id: api.state.centers[0].id });

  expect(navigationRef.getCurrentRoute()).toMatchObject(route);
});

it('explains a push of a center that the user does not belong to', async () => {
  await renderApp({ api, device, role: 'staff' });

  await tapPush(createProductPush(1));

  expect(screen.getByText(/a center you do not have access to/)).toBeOnTheScreen();
});

it('asks before a center switch would close a form with changes', async () => {
  const { user } = await renderApp({ api, device, route: 'ProductEditor' });
  await user.type(screen.getByLabelText('Name'), 'Gauze');

  await tapPush(createProductPush(1));

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
