import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { pressButtons } from '@dev/testing/pressButtons';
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

describe('a push of another center while a form has changes', () => {
  async function tapOverForm() {
    const { user } = await renderApp({ api, device, route: 'ProductEditor' });
    await user.paste(screen.getByLabelText('Name'), 'Gauze');
    await tapPush(createProductPush(1));
    return user;
  }

  it('keeps the form on Keep editing', async () => {
    await pressButtons(await tapOverForm(), 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gauze');
  });

  it('opens its product on Leave', async () => {
    await pressButtons(await tapOverForm(), 'Leave');

    expect(await screen.findByRole('heading', { name: 'Saline' })).toBeOnTheScreen();
  });
});

describe('a push while a sheet is open', () => {
  async function tapOverSheet(centerIndex) {
    const { user } = await renderApp({ api, device, route: 'Settings' });
    await user.press(screen.getByText('Language'));
    await tapPush(createProductPush(centerIndex));
    return user;
  }

  it('asks before switching center', async () => {
    await tapOverSheet(1);

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('hides the sheet, which would cover the opened screen', async () => {
    await tapOverSheet(0);

    expect(screen.queryByText('Español', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the sheet again after Back', async () => {
    await pressButtons(await tapOverSheet(0), 'Back');

    expect(screen.getByText('Español')).toBeOnTheScreen();
  });
});
