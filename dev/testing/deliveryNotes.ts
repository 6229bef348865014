import { screen } from '@testing-library/react-native';

import { FakeApi } from '../fakeApi/FakeApi';
import { addDeliveryNote } from '../fakeApi/records/deliveryNotes';
import { addOrder } from '../fakeApi/records/orders';
import { addProduct } from '../fakeApi/records/products';
import { addSupplier } from '../fakeApi/records/suppliers';
import { pressButtons } from './pressButtons';
import { advanceTime, renderApp } from './renderApp';
import { CODE, stubLookup } from './scanning';

/** A `FakeApi` on 11 January 2027 with a sent order for 10 packs of gauze and 5 boxes of gloves. */
export function createDeliveryApi() {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  const api = new FakeApi();
  const supplier = addSupplier(api.state, { name: 'Norte' });
  const gauze = addProduct(api.state, { name: 'Gauze', sku: 'GAU', unit: 'pack' });
  const gloves = addProduct(api.state, { name: 'Gloves', sku: 'GLV', unit: 'box' });
  const order = addOrder(api.state, {
    supplier,
    status: 'sent',
    lines: [
      [gauze, '10'],
      [gloves, '5'],
    ],
  });

  /** Adds note A-100 for the order. Each entry of `lineFields` overrides fields of one line. */
  function addNote(lineFields = [{}, {}], noteFields = {}) {
    const lines = lineFields.map((fields, index) => ({
      product_id: order.lines[index].product_id,
      expected_quantity: order.lines[index].quantity,
      ...fields,
    }));
    return addDeliveryNote(api.state, {
      supplier_id: supplier.id,
      order_id: order.id,
      lines,
      ...noteFields,
    });
  }

  return { api, supplier, gauze, gloves, order, addNote };
}

/** Opens `route`. Each returned action waits for the requests that it causes. */
export async function openDeliveryScreen(api, route, params = undefined, role = 'manager') {
  const { user, device } = await renderApp({ api, role, route, params });
  return {
    user,
    device,
    press: (...names) => pressButtons(user, ...names),
    async fill(label, text) {
      await user.paste(await screen.findByLabelText(label), text);
      await advanceTime();
    },
    /** Scans a package of `product` whose code holds the fields of `scan`. */
    async scanPackage(product, scan = {}, lookupFields = {}) {
      stubLookup(api, product, { scan, ...lookupFields });
      await device.camera.scan(`${CODE}-${product.sku}-${scan.lot}`);
      await advanceTime();
      await advanceTime();
    },
  };
}

export function openNote(api, note, { role = 'manager', startScanning = false } = {}) {
  return openDeliveryScreen(api, 'NoteVerification', { noteId: note.id, startScanning }, role);
}
