import { createOrganization } from './support/createOrganization';

let organization;
let manager;
let lot;

async function recordEntry(quantity) {
  return (await manager.post('/movements/entry', { ...lot, quantity })).data;
}

function undoOperation({ operation_id }, client = manager) {
  return client.post('/movements/reversal', { operation_id });
}

async function listItems(route, params = {}) {
  return (await manager.get(route, { params: { product_id: lot.product_id, ...params } })).data
    .items;
}

beforeEach(async () => {
  organization = await createOrganization();
  manager = await organization.signIn('manager');
  const { data: product } = await manager.post('/products', { name: 'Gauze' });
  lot = { product_id: product.id, lot: 'L1', expiry_date: '2099-03-31' };
});

it('adds up the receipts of one lot and expiry', async () => {
  await recordEntry(4);
  await recordEntry(2);

  expect(await listItems('/lots')).toMatchObject([{ ...lot, quantity: '6', is_expired: false }]);
});

it('undoes one of two entries', async () => {
  await recordEntry(10);

  const { data } = await undoOperation(await recordEntry(5));

  expect(data).toMatchObject({
    total_quantity: '10',
    movements: [{ type: 'adjustment', reason: 'reversal', quantity: '-5' }],
  });
});

it('refuses to undo twice', async () => {
  const entry = await recordEntry(5);
  await undoOperation(entry);

  expect(await undoOperation(entry)).toMatchObject({
    status: 409,
    data: { code: 'already_reversed' },
  });
});

it('refuses to undo an entry that was partly used', async () => {
  const entry = await recordEntry(5);
  await manager.post('/movements/discard', { ...lot, quantity: 1, reason: 'waste' });

  expect(await undoOperation(entry)).toMatchObject({
    status: 409,
    data: { code: 'negative_stock' },
  });
});

it("refuses staff the undo of another user's entry", async () => {
  const response = await undoOperation(await recordEntry(5), await organization.signIn('staff'));

  expect(response).toMatchObject({ status: 403, data: { code: 'reversal_forbidden' } });
});

it('refuses to discard more than the lot holds', async () => {
  await recordEntry(4);

  const response = await manager.post('/movements/discard', {
    ...lot,
    quantity: 6,
    reason: 'damaged',
  });

  expect(response).toMatchObject({
    status: 422,
    data: { code: 'insufficient_stock', params: { available: '4' } },
  });
});

it('moves the stock to a corrected lot', async () => {
  await recordEntry(4);

  await manager.post('/movements/lot-correction', { ...lot, new_lot: 'L7', new_expiry_date: null });

  expect(await listItems('/lots')).toMatchObject([{ lot: 'L7', expiry_date: null, quantity: '4' }]);
});

it('lists the movements of one type, newest first', async () => {
  await recordEntry(10);
  await undoOperation(await recordEntry(5));

  expect(await listItems('/movements', { type: 'entry' })).toMatchObject([
    { quantity: '5', is_reversed: true, can_undo: false },
    { quantity: '10', is_reversed: false, can_undo: true },
  ]);
});

it('refuses to delete a product that has stock', async () => {
  await recordEntry(1);

  expect(await manager.delete(`/products/${lot.product_id}`)).toMatchObject({
    status: 409,
    data: { code: 'product_has_stock' },
  });
});
