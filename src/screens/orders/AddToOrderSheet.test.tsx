import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { listSuggestions } from '@dev/fakeApi/records/orderResponses';
import { addProduct } from '@dev/fakeApi/records/products';
import { addSupplier } from '@dev/fakeApi/records/suppliers';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

let api;
let product;

async function addToOrder() {
  const params = { productId: product.id };
  const { user } = await renderApp({ api, route: 'ProductDetail', params });
  await pressButtons(user, 'Add to order', 'Add to draft');
}

beforeEach(() => {
  api = new FakeApi();
  product = addProduct(api.state, { min_level: '10', max_level: '40' });
  api.stub('get', '/orders/suggestions/{product_id}', (context) => listSuggestions(context)[0]);
  api.stub('post', '/orders/add-product', { id: 'order-id', number: 'PO-0007' });
});

it('adds the suggested quantity for the preferred supplier', async () => {
  product.supplier_id = addSupplier(api.state).id;

  await addToOrder();

  expect(api.getRequests('post', '/orders/add-product')).toMatchObject([
    { body: { product_id: product.id, supplier_id: product.supplier_id, quantity: '40' } },
  ]);
});

it('asks for a supplier if the product prefers none', async () => {
  await addToOrder();

  expect(screen.getByText('Choose a supplier first')).toBeOnTheScreen();
});
