import { createOrganization } from './support/createOrganization';

let organization;
let manager;

async function createProduct(fields = {}) {
  return (await manager.post('/products', { name: 'Gauze', ...fields })).data;
}

async function listNames(params = {}) {
  return (await manager.get('/products', { params })).data.items.map(({ name }) => name);
}

beforeEach(async () => {
  organization = await createOrganization();
  manager = await organization.signIn('manager');
});

it('creates a product with a generated SKU and no stock', async () => {
  const { status, data } = await manager.post('/products', {
    name: 'Gauze',
    barcode: '8412345678905',
    min_level: '1,50',
    max_level: 30,
  });

  expect(status).toBe(201);
  expect(data).toMatchObject({
    sku: expect.stringMatching(/./),
    unit: 'unit',
    barcode: '08412345678905',
    barcodes: [{ code: '08412345678905', unit_count: '1' }],
    min_level: '1.5',
    max_level: '30',
    total_quantity: '0',
    is_below_min: true,
    has_movements: false,
  });
});

it('refuses a maximum below the minimum', async () => {
  const response = await manager.post('/products', { name: 'Gauze', min_level: 10, max_level: 5 });

  expect(response).toMatchObject({
    status: 422,
    data: { code: 'invalid_levels', params: { field: 'max_level' } },
  });
});

it.each(['sku', 'barcode'])('names the product that already has a %s', async (field) => {
  await createProduct({ [field]: 'GZ-1' });

  const response = await manager.post('/products', { name: 'Saline', [field]: 'GZ-1' });

  expect(response).toMatchObject({
    status: 409,
    data: { code: `${field}_in_use`, params: { field, product_name: 'Gauze' } },
  });
});

it('refuses a change of levels by staff', async () => {
  const product = await createProduct();
  const staff = await organization.signIn('staff');

  const response = await staff.patch(`/products/${product.id}`, { max_level: 5 });

  expect(response).toMatchObject({ status: 403, data: { code: 'manager_required' } });
});

it('answers an outdated edit with the timestamp that lets it through', async () => {
  const { id, updated_at } = await createProduct();
  await manager.patch(`/products/${id}`, { sku: 'NEW' });

  const conflict = await manager.patch(`/products/${id}`, {
    name: 'Mine',
    expected_updated_at: updated_at,
  });
  const retry = await manager.patch(`/products/${id}`, {
    name: 'Mine',
    expected_updated_at: conflict.data.params.updated_at,
  });

  expect(conflict).toMatchObject({ status: 409, data: { code: 'edit_conflict' } });
  expect(retry.data).toMatchObject({ name: 'Mine', sku: 'NEW' });
});

it('searches without regard to case, accents and word order', async () => {
  await createProduct({ name: 'Articaína cartridge' });
  await createProduct();

  expect(await listNames({ search: 'CARTRIDGE articaina' })).toEqual(['Articaína cartridge']);
});

it('filters the products below their minimum', async () => {
  await createProduct({ name: 'Saline', min_level: 1, max_level: 2 });
  await createProduct();

  expect(await listNames({ filter: 'below_min' })).toEqual(['Saline']);
});

it('leaves a deleted product out of a list by ids', async () => {
  const [deleted, kept] = [await createProduct(), await createProduct({ name: 'Saline' })];
  await createProduct({ name: 'Suture' });

  await manager.delete(`/products/${deleted.id}`);

  expect(await listNames({ ids: [deleted.id, kept.id] })).toEqual(['Saline']);
});

it("answers 404 for another center's product", async () => {
  const product = await createProduct();
  const otherCenter = await organization.signIn('manager', organization.centers[1]);

  const response = await otherCenter.get(`/products/${product.id}`);

  expect(response).toMatchObject({ status: 404, data: { code: 'product_not_found' } });
});

it('finds a product by a linked barcode, with its unit count', async () => {
  const { id } = await createProduct();
  await manager.post(`/products/${id}/barcodes`, { code: '8412345678905', unit_count: 10 });

  const { data } = await manager.get('/products/by-barcode/8412345678905');

  expect(data).toMatchObject({
    id,
    unit_count: '10',
    entry_quantity: '10',
    scan: { format: 'gtin' },
  });
});

it('answers an unknown barcode with its product code', async () => {
  const response = await manager.get('/products/by-barcode/8412345678905');

  expect(response).toMatchObject({
    status: 404,
    data: { code: 'unknown_barcode', params: { product_code: '08412345678905' } },
  });
});
