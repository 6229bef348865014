import { createOrganization } from './support/createOrganization';

let staff;
let productId;

function post(route, fields, config?) {
  return staff.post(`/movements/${route}`, { product_id: productId, ...fields }, config);
}

function postExpiredEntry() {
  return post('entry', {
    quantity: 2,
    lot: 'OLD',
    expiry_date: '2020-01-31',
    confirm_expired: true,
  });
}

function expectError(request, status, code) {
  return expect(request).resolves.toMatchObject({ status, data: { code } });
}

async function getMovedLots(request) {
  const { movements } = (await request).data;
  return Object.fromEntries(movements.map(({ lot, quantity }) => [lot, quantity]));
}

beforeEach(async () => {
  staff = await (await createOrganization()).signIn('staff');
  productId = (await staff.post('/products', { name: 'Gauze' })).data.id;
  await post('entry', { quantity: 5, lot: 'A', expiry_date: '2099-05-31' });
  await post('entry', { quantity: 5, lot: 'B', expiry_date: '2099-03-31' });
});

it('adds an entry to the total', async () => {
  expect(await post('entry', { quantity: '1,5', serial_number: 'SN1' })).toMatchObject({
    status: 201,
    data: { total_quantity: '11.5', movements: [{ type: 'entry', lot: '', serial_number: 'SN1' }] },
  });
});

it('refuses an unconfirmed past expiry', async () => {
  await expectError(
    post('entry', { quantity: 1, expiry_date: '2020-01-31' }),
    422,
    'past_expiry_unconfirmed',
  );
});

it('previews the FEFO allocation', async () => {
  expect((await post('exit/preview', { quantity: 7 })).data).toMatchObject({
    total_quantity: '10',
    remaining_quantity: '3',
    allocation: [
      { lot: 'B', quantity: '5', remaining_quantity: '0' },
      { lot: 'A', quantity: '2', remaining_quantity: '3' },
    ],
  });
});

it('takes the earliest expiry first', async () => {
  expect(await getMovedLots(post('exit', { quantity: 7 }))).toEqual({ B: '-5', A: '-2' });
});

it('takes the requested lot', async () => {
  expect(await getMovedLots(post('exit', { quantity: 1, lot: 'a' }))).toEqual({ A: '-1' });
});

it('refuses an exit that exceeds the stock', async () => {
  expect(await post('exit', { quantity: 11 })).toMatchObject({
    status: 422,
    data: { code: 'insufficient_stock', detail: 'Only 10 available', params: { available: '10' } },
  });
});

it('refuses an allocation that has changed', async () => {
  const { allocation } = (await post('exit/preview', { quantity: 5 })).data;
  await post('exit', { quantity: 1 });

  await expectError(
    post('exit', { quantity: 5, expected_allocation: allocation }),
    409,
    'allocation_changed',
  );
});

it('refuses unconfirmed expired stock', async () => {
  await postExpiredEntry();

  await expectError(post('exit', { quantity: 1 }), 409, 'expired_stock_unconfirmed');
});

it.each([
  ['confirm_expired', { OLD: '-1' }],
  ['skip_expired', { B: '-1' }],
])('follows %s', async (option, expectedLots) => {
  await postExpiredEntry();

  expect(await getMovedLots(post('exit', { quantity: 1, [option]: true }))).toEqual(expectedLots);
});

it('posts a repeated exit once', async () => {
  const config = { headers: { 'Idempotency-Key': 'exit-1' } };
  await post('exit', { quantity: 3 }, config);

  await post('exit', { quantity: 3 }, config);

  expect((await staff.get(`/products/${productId}`)).data.total_quantity).toBe('7');
});
