import { screen } from '@testing-library/react-native';

import { FakeApiError } from '../fakeApi/errors';
import { FakeApi } from '../fakeApi/FakeApi';
import { addProduct, describeProduct } from '../fakeApi/records/products';
import { listBatches } from '../fakeApi/records/batches';
import { advanceTime, renderApp } from './renderApp';

export const CODE = 'CMP-A2';
/** Scanned by itself, this code has no product code. */
export const LOT_CODE = '1728022910S7730';

const EMPTY_SCAN = {
  format: 'gs1',
  product_code: CODE,
  lot: null,
  expiry_date: null,
  serial_number: null,
  quantity: null,
  is_lot_ambiguous: false,
};

/** Returns a `FakeApi` on 11 January 2027 that has one product, whose barcode is `CODE`. */
export function createScanApi(productFields = {}) {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  const api = new FakeApi();
  const product = addProduct(api.state, {
    name: 'Composite A2',
    sku: 'CMP',
    unit: 'syringe',
    barcodes: [{ code: CODE, unit_count: '1' }],
    ...productFields,
  });
  return { api, product };
}

/** Answers every lookup with `product` and `fields`, plus `secondaryFields` for a merged label. */
export function stubLookup(api, product, fields, secondaryFields = {}) {
  api.stub('get', '/products/by-barcode/{code}', (context) => {
    if (context.params.code === LOT_CODE) throw new FakeApiError(422, 'missing_product_code');
    const secondaryCode = context.query.get('secondary_code');
    if (secondaryCode && secondaryCode !== LOT_CODE) throw new FakeApiError(422, 'label_mismatch');
    const { scan, ...otherFields } = secondaryCode ? secondaryFields : fields;
    return {
      ...describeProduct(context, product),
      unit_count: '1',
      entry_quantity: '1',
      recall_id: null,
      pending_note: null,
      open_order: null,
      ...otherFields,
      scan: { ...EMPTY_SCAN, ...scan },
    };
  });
}

/** Opens the Scan tab as staff. Each returned action waits for the requests that it causes. */
export async function openScanTab(api, mode, options = {}) {
  const { user, device } = await renderApp({
    api,
    role: 'staff',
    route: 'ScanTab',
    params: { mode },
    ...options,
  });

  async function waitForRequests() {
    await advanceTime();
    await advanceTime();
  }

  return {
    device,
    async scan(code = CODE, frameCount = 1) {
      await device.camera.scan(code, frameCount);
      await waitForRequests();
    },
    async press(name, role = 'button') {
      await user.press(screen.getByRole(role, { name }));
      await waitForRequests();
    },
    async fill(label, text) {
      await user.paste(screen.getByLabelText(label), text);
      await waitForRequests();
    },
  };
}

export function getLotQuantities(api, product) {
  return Object.fromEntries(
    listBatches(api.state, product.id).map(({ lot, quantity }) => [lot, quantity]),
  );
}
