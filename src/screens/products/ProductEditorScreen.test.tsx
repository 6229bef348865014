import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { pressButtons } from '@dev/testing/pressButtons';
import { advanceTime, navigateTo, renderApp } from '@dev/testing/renderApp';

let api;
let user;
let device;

async function openEditor(params = undefined, role = 'manager') {
  ({ user, device } = await renderApp({ api, role, route: 'StockTab' }));
  await navigateTo('ProductEditor', params);
}

async function fillFields(values) {
  for (const [label, text] of Object.entries(values))
    await user.paste(screen.getByLabelText(label), text);
}

beforeEach(() => {
  api = new FakeApi();
});

describe('levels', () => {
  it('shows an error and saves nothing when the maximum is below the minimum', async () => {
    await openEditor();
    await fillFields({ Name: 'Gauze', Minimum: '10', Maximum: '5' });

    await pressButtons(user, 'Save');

    expect(screen.getByText('The maximum must be greater than the minimum')).toBeVisible();
    expect(api.getRequests('post', '/products')).toEqual([]);
  });

  it('needs a maximum with a minimum', async () => {
    await openEditor();
    await fillFields({ Name: 'Gauze', Minimum: '10' });

    await pressButtons(user, 'Save');

    expect(screen.getByText('Set a maximum too')).toBeVisible();
  });

  it('are read-only for staff', async () => {
    const product = addProduct(api.state, { min_level: '10', max_level: '30' });

    await openEditor({ productId: product.id }, 'staff');

    expect(screen.getByLabelText('Minimum')).toBeDisabled();
    expect(screen.getByLabelText('Maximum')).toBeDisabled();
  });
});

describe('a new product', () => {
  it('appears in the Stock list, with decimal commas read as decimals', async () => {
    await openEditor();
    await fillFields({ Name: 'Saline', Minimum: '1,5', Maximum: '4' });

    await pressButtons(user, 'Save', 'Back');

    expect(screen.getByRole('button', { name: /^Saline/ })).toHaveTextContent(/Min 1.5 · Max 4/);
  });

  it('opens with an entry as its main action', async () => {
    await openEditor();
    await fillFields({ Name: 'Saline' });

    await pressButtons(user, 'Save');

    expect(await screen.findByRole('button', { name: 'Record entry' })).toBeEnabled();
  });

  it('is created by staff without levels', async () => {
    await openEditor(undefined, 'staff');
    await fillFields({ Name: 'Saline' });

    await pressButtons(user, 'Save');

    expect(screen.getByText('Levels not set')).toBeVisible();
  });

  it('saves several barcodes with their unit counts', async () => {
    await openEditor({ barcode: 'SINGLE-1' });
    await pressButtons(user, 'Add another');
    await fillFields({ Name: 'Saline', 'Barcode 2': 'BOX-1' });
    await user.paste(screen.getAllByLabelText('Contains')[1], '20');

    await pressButtons(user, 'Save');

    expect(api.state.products[0].barcodes).toEqual([
      { code: 'SINGLE-1', unit_count: '1' },
      { code: 'BOX-1', unit_count: '20' },
    ]);
  });

  it('takes the product code from a scanned medical code', async () => {
    api.stub('get', '/barcodes/parse', { format: 'gs1', product_code: '08412345678905' });
    await openEditor();
    await pressButtons(user, 'Scan barcode');

    await act(async () => device.camera.scan('010841234567890510AB12'));
    await advanceTime();

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('08412345678905');
  });

  it.each([
    ['SKU', 'gz-1', 'SKU GZ-1 already belongs to Gauze'],
    ['Barcode', '8412345678905', 'This barcode already belongs to Gauze'],
  ])('names the product that already has its %s', async (label, text, message) => {
    addProduct(api.state, {
      name: 'Gauze',
      sku: 'GZ-1',
      barcodes: [{ code: '08412345678905', unit_count: '1' }],
    });
    await openEditor();
    await fillFields({ Name: 'Saline', [label]: text });

    await pressButtons(user, 'Save');

    expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
  });
});

describe("after another user's edit", () => {
  let product;

  beforeEach(async () => {
    product = addProduct(api.state, { name: 'Gauze', sku: 'OLD' });
    await openEditor({ productId: product.id });
    await fillFields({ Name: 'Sterile gauze' });
    Object.assign(product, { sku: 'THEIRS', updated_at: '2030-01-01T00:00:00.000Z' });
    await pressButtons(user, 'Save');
  });

  it('reports the conflict and keeps the form', () => {
    expect(
      screen.getByText('Someone else changed this product while you were editing it'),
    ).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sterile gauze');
  });

  it('keeps their other changes when saved again', async () => {
    await pressButtons(user, 'Save my changes');

    expect(product).toMatchObject({ name: 'Sterile gauze', sku: 'THEIRS' });
  });

  it('loads their version on request', async () => {
    await pressButtons(user, 'Use theirs');

    expect(screen.getByLabelText('SKU')).toHaveDisplayValue('THEIRS');
  });
});

describe('an existing product', () => {
  it('has a fixed unit after its first movement', async () => {
    await openEditor({ productId: addProduct(api.state, { lots: [{ quantity: '1' }] }).id });

    expect(screen.getByText('Fixed after the first movement')).toBeVisible();
  });

  it('cannot be deleted while it has stock', async () => {
    await openEditor({ productId: addProduct(api.state, { lots: [{ quantity: '1' }] }).id });

    expect(screen.getByRole('button', { name: 'Delete product' })).toBeDisabled();
  });

  it('leaves the Stock list when deleted', async () => {
    await openEditor({ productId: addProduct(api.state).id });

    await pressButtons(user, 'Delete product');
    await pressButtons(user, 'Delete');

    expect(screen.getByText('No products yet — add one')).toBeVisible();
  });
});

it('asks before leaving unsaved changes', async () => {
  await openEditor();
  await fillFields({ Name: 'Saline' });

  await pressButtons(user, 'Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});
