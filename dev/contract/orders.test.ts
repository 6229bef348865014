import { createOrganization } from './support/createOrganization';

let organization;
let manager;
let product;
let draft;
let draftPath;

beforeEach(async () => {
  organization = await createOrganization();
  manager = await organization.signIn('manager');
  const supplierFields = { name: 'Norte', email: 'orders@norte.example' };
  const supplier = (await manager.post('/suppliers', supplierFields)).data;
  const productFields = { name: 'Gauze', unit: 'pack', min_level: '10', max_level: '40' };
  product = (await manager.post('/products', productFields)).data;
  const lines = [{ product_id: product.id, quantity: '10' }];
  draft = (await manager.post('/orders', { supplier_id: supplier.id, lines })).data;
  draftPath = `/orders/${draft.id}`;
});

async function expectRefusal(request, status, code) {
  expect(await request).toMatchObject({ status, data: { code } });
}

it('creates a numbered draft', () => {
  expect(draft).toMatchObject({
    number: 'PO-0001',
    status: 'draft',
    is_open: false,
    supplier_name: 'Norte',
    lines: [{ product_name: 'Gauze', quantity: '10', outstanding_quantity: '10' }],
    delivery_notes: [],
  });
});

it('suggests the maximum less the stock', async () => {
  await manager.post('/movements/entry', { product_id: product.id, quantity: '4' });

  expect((await manager.get('/orders/suggestions')).data.items).toMatchObject([
    { product_id: product.id, quantity: '36', total_quantity: '4', draft_quantity: '10' },
  ]);
});

it('queues an email for a sent order', async () => {
  expect((await manager.post(`${draftPath}/send`)).data).toMatchObject({
    status: 'sent',
    email_status: 'queued',
    email_recipient: 'orders@norte.example',
  });
});

it('only marks an order as sent on request', async () => {
  const { data } = await manager.post(`${draftPath}/send`, { send_email: false });

  expect(data).toMatchObject({ status: 'sent', email_status: null });
});

it('emails a marked order on resend', async () => {
  await manager.post(`${draftPath}/send`, { send_email: false });

  expect((await manager.post(`${draftPath}/resend`)).data.email_status).toBe('queued');
});

it('counts a sent order as on order', async () => {
  await manager.post(`${draftPath}/send`);

  expect((await manager.get(`/products/${product.id}`)).data.on_order_quantity).toBe('10');
});

it('leaves a cancelled order out of the open orders', async () => {
  await manager.post(`${draftPath}/send`);
  await manager.post(`${draftPath}/cancel`);

  expect((await manager.get('/orders?status=open')).data.items).toEqual([]);
});

it('refuses to send an order without lines', async () => {
  await manager.patch(draftPath, { lines: [] });

  await expectRefusal(manager.post(`${draftPath}/send`), 422, 'order_empty');
});

it('refuses a line quantity of zero', async () => {
  const lines = [{ product_id: product.id, quantity: '0' }];

  await expectRefusal(manager.patch(draftPath, { lines }), 422, 'invalid_input');
});

it('refuses to edit a sent order', async () => {
  await manager.post(`${draftPath}/send`);

  await expectRefusal(manager.patch(draftPath, { lines: [] }), 409, 'order_status_conflict');
});

it('refuses to save over a newer edit', async () => {
  const body = { lines: [], expected_updated_at: draft.updated_at };
  await manager.patch(draftPath, body);

  await expectRefusal(manager.patch(draftPath, body), 409, 'order_changed');
});

it('refuses to close an order without receipts', async () => {
  await expectRefusal(manager.post(`${draftPath}/close`), 409, 'order_status_conflict');
});

it('refuses to delete a product that is in a draft', async () => {
  await expectRefusal(manager.delete(`/products/${product.id}`), 409, 'product_on_order');
});

it('lets only an admin delete a draft', async () => {
  const admin = await organization.signIn('admin');

  await expectRefusal(manager.delete(draftPath), 403, 'admin_required');
  expect((await admin.delete(draftPath)).status).toBe(204);
});

it('hides an order from another center', async () => {
  const otherCenter = await organization.signIn('manager', organization.centers[1]);

  await expectRefusal(otherCenter.get(draftPath), 404, 'order_not_found');
});
