import { createOrganization } from './support/createOrganization';

let organization;
let manager;
let product;
let order;
let note;
let notePath;
let linePath;

beforeEach(async () => {
  organization = await createOrganization();
  manager = await organization.signIn('manager');
  const supplier = (await manager.post('/suppliers', { name: 'Norte' })).data;
  product = (await manager.post('/products', { name: 'Gauze', unit: 'pack' })).data;
  const lines = [{ product_id: product.id, quantity: '10' }];
  order = (await manager.post('/orders', { supplier_id: supplier.id, lines })).data;
  await manager.post(`/orders/${order.id}/send`);
  note = (await postNote('A-100')).data;
  notePath = `/delivery-notes/${note.id}`;
  linePath = `${notePath}/lines/${note.lines[0].id}`;
});

function postNote(note_number) {
  return manager.post('/delivery-notes', {
    supplier_id: order.supplier_id,
    order_id: order.id,
    note_number,
  });
}

function checkLine(fields = {}) {
  return manager.patch(linePath, { check: 'ok', ...fields });
}

it("prefills a note with the order's outstanding quantities", () => {
  expect(note).toMatchObject({
    status: 'pending',
    supplier_name: 'Norte',
    order_number: order.number,
    lines: [
      {
        product_name: 'Gauze',
        expected_quantity: '10',
        received_quantity: '10',
        check: 'unchecked',
      },
    ],
  });
});

it('refuses a note number that differs only in case', async () => {
  expect(await postNote('a-100')).toMatchObject({
    status: 409,
    data: { code: 'duplicate_note_number', params: { note_number: 'a-100' } },
  });
});

it('corrects the note number', async () => {
  expect((await manager.patch(notePath, { note_number: 'A-101' })).data.note_number).toBe('A-101');
});

it.each([
  ['status=pending', 1],
  ['status=verified', 0],
  ['search=norte+a-1', 1],
  ['search=medisur', 0],
])('lists notes by %s', async (query, expectedCount) => {
  expect((await manager.get(`/delivery-notes?${query}`)).data.items).toHaveLength(expectedCount);
});

it('unchecks an edited line', async () => {
  await checkLine();

  expect((await manager.patch(linePath, { lot: 'L2' })).data.checked_count).toBe(0);
});

it('refuses a discrepancy without a comment', async () => {
  expect(await checkLine({ check: 'discrepancy' })).toMatchObject({
    status: 422,
    data: { code: 'discrepancy_comment_required' },
  });
});

it('splits a line at its received quantity', async () => {
  await manager.patch(linePath, { received_quantity: '6' });

  expect((await manager.post(`${linePath}/split`, { lot: 'B' })).data.lines).toMatchObject([
    { expected_quantity: '6', received_quantity: '6' },
    { expected_quantity: '4', received_quantity: '4', lot: 'B' },
  ]);
});

it('marks an added product that is not on the order', async () => {
  const gloves = (await manager.post('/products', { name: 'Gloves', unit: 'box' })).data;

  const { data } = await manager.post(`${notePath}/lines`, { product_id: gloves.id });

  expect(data.lines.map((line) => line.is_unordered)).toEqual([false, true]);
});

it('refuses to confirm a note whose only line was removed', async () => {
  await manager.delete(linePath);

  expect(await manager.post(`${notePath}/confirm`)).toMatchObject({
    status: 422,
    data: { code: 'empty_delivery_note' },
  });
});

it.each([
  ['unchecked_lines', { check: 'unchecked' }],
  ['past_expiry_unconfirmed', { expiry_date: '2020-01-31' }],
  ['excess_unconfirmed', { received_quantity: '11' }],
])('refuses a confirmation with %s', async (code, fields) => {
  await checkLine(fields);

  expect(await manager.post(`${notePath}/confirm`)).toMatchObject({ status: 422, data: { code } });
});

it('adds a confirmed note to stock and to its order', async () => {
  await checkLine({ received_quantity: '6' });

  await manager.post(`${notePath}/confirm`);

  expect((await manager.get(`/products/${product.id}`)).data.total_quantity).toBe('6');
  expect((await manager.get(`/orders/${order.id}`)).data).toMatchObject({
    status: 'partially_received',
    delivery_notes: [{ note_number: 'A-100', status: 'verified' }],
  });
});

it('keeps a rejected note read-only', async () => {
  await manager.post(`${notePath}/reject`);

  expect(await checkLine()).toMatchObject({
    status: 409,
    data: { code: 'delivery_note_rejected' },
  });
});

it.each(['confirm', 'reject'])('refuses to let staff %s', async (action) => {
  const staff = await organization.signIn('staff');

  expect(await staff.post(`${notePath}/${action}`)).toMatchObject({
    status: 403,
    data: { code: 'manager_required' },
  });
});

it('lets only an admin delete a note', async () => {
  const admin = await organization.signIn('admin');

  expect((await manager.delete(notePath)).status).toBe(403);
  expect((await admin.delete(notePath)).status).toBe(204);
});

it('hides a note from another center', async () => {
  const otherCenter = await organization.signIn('manager', organization.centers[1]);

  expect(await otherCenter.get(notePath)).toMatchObject({
    status: 404,
    data: { code: 'delivery_note_not_found' },
  });
});
