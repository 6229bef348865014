import { createOrganization } from './support/createOrganization';

const FIELDS = { name: 'Norte', tax_id: 'B123', email: 'orders@norte.example', phone: '910' };

let organization;
let manager;
let supplier;

beforeEach(async () => {
  organization = await createOrganization();
  manager = await organization.signIn('manager');
  supplier = (await manager.post('/suppliers', FIELDS)).data;
});

it('lists suppliers by name', async () => {
  await manager.post('/suppliers', { name: 'Alfa' });

  expect((await manager.get('/suppliers')).data.items).toEqual([
    { id: expect.any(String), name: 'Alfa', tax_id: '', email: '', phone: '' },
    { id: supplier.id, ...FIELDS },
  ]);
});

it('updates only the given fields', async () => {
  const { data } = await manager.patch(`/suppliers/${supplier.id}`, { phone: '920' });

  expect(data).toEqual({ ...supplier, phone: '920' });
});

it('deletes a supplier without orders', async () => {
  await manager.delete(`/suppliers/${supplier.id}`);

  expect((await manager.get(`/suppliers/${supplier.id}`)).data.code).toBe('supplier_not_found');
});

it('refuses to delete a supplier with an order', async () => {
  await manager.post('/orders', { supplier_id: supplier.id });

  expect(await manager.delete(`/suppliers/${supplier.id}`)).toMatchObject({
    status: 409,
    data: { code: 'supplier_in_use', params: { name: 'Norte' } },
  });
});

it('refuses a new supplier from staff', async () => {
  const staff = await organization.signIn('staff');

  expect((await staff.post('/suppliers', FIELDS)).data.code).toBe('manager_required');
});
