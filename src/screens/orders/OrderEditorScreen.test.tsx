import { screen } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addOrder, updateOrder } from '@dev/fakeApi/records/orders';
import { addProduct } from '@dev/fakeApi/records/products';
import { addSupplier } from '@dev/fakeApi/records/suppliers';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';
import { CODE, stubLookup } from '@dev/testing/scanning';
import { selectOption } from '@dev/testing/selectOption';

let api;
let supplier;
let gauze;
let masks;

function addLowProduct(name, quantity) {
  return addProduct(api.state, { name, min_level: '10', max_level: '40', lots: [{ quantity }] });
}

const renderEditor = (order?) =>
  renderApp({ api, route: 'OrderEditor', params: { orderId: order?.id } });
const getQuantityInput = (name) => screen.getByLabelText(`Quantity of ${name}`);
const addDraft = () => addOrder(api.state, { supplier, lines: [[gauze, '5']] });

beforeEach(() => {
  api = new FakeApi();
  supplier = addSupplier(api.state, { email: 'orders@norte.example' });
  gauze = addLowProduct('Gauze', '4');
  masks = addLowProduct('Masks', '9');
});

describe('suggestions', () => {
  it('adds the maximum less the stock for each product below minimum', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Suggest from low stock');

    expect(screen.getByText('2 lines')).toBeOnTheScreen();
    expect(getQuantityInput('Gauze')).toHaveDisplayValue('36');
    expect(getQuantityInput('Masks')).toHaveDisplayValue('31');
  });

  it('adds nothing on a second tap', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Suggest from low stock', 'Suggest from low stock');

    expect(screen.getByText('2 lines')).toBeOnTheScreen();
  });

  it('marks a line that is already on order', async () => {
    addOrder(api.state, { supplier, status: 'sent', lines: [[gauze, '20']] });
    const { user } = await renderEditor();

    await pressButtons(user, 'Suggest from low stock');

    expect(screen.getByText('20 on order')).toBeOnTheScreen();
  });

  it('removes the lines of other suppliers in one tap', async () => {
    masks.supplier_id = addSupplier(api.state, { name: 'Sur' }).id;
    const { user } = await renderEditor(addDraft());

    await pressButtons(user, 'Suggest from low stock', 'Remove 1 marked line');

    expect(screen.getByText('Gauze')).toBeOnTheScreen();
    expect(screen.queryByText('Masks')).toBeNull();
  });
});

describe('adding products', () => {
  it('adds a scanned product', async () => {
    stubLookup(api, gauze, {});
    api.stub('get', '/orders/suggestions/{product_id}', {
      product_id: gauze.id,
      product_name: 'Gauze',
      unit: 'unit',
      quantity: '36',
      total_quantity: '4',
      on_order_quantity: '0',
      preferred_supplier_id: null,
    });
    const { user, device } = await renderEditor();
    await pressButtons(user, 'Scan');

    await device.camera.scan(CODE);

    expect(await screen.findByLabelText('Quantity of Gauze')).toHaveDisplayValue('36');
  });

  it('fills in the only supplier that the suggestions prefer', async () => {
    gauze.supplier_id = supplier.id;
    const { user } = await renderEditor();

    await pressButtons(user, 'Suggest from low stock', 'Save draft');

    expect(api.state.orders).toMatchObject([{ supplier_id: supplier.id }]);
  });
});

describe('saving', () => {
  it('creates a draft with the chosen supplier and typed quantities', async () => {
    const { user } = await renderEditor();
    await selectOption(user, 'Supplier', supplier.id);
    await pressButtons(user, 'Suggest from low stock', 'Remove Gauze');
    await user.clear(getQuantityInput('Masks'));
    await user.type(getQuantityInput('Masks'), '2,5');

    await pressButtons(user, 'Save draft');

    expect(api.state.orders).toMatchObject([
      {
        status: 'draft',
        supplier_id: supplier.id,
        lines: [{ product_id: masks.id, quantity: '2.5' }],
      },
    ]);
  });

  it('needs a supplier', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Suggest from low stock', 'Save draft');

    expect(api.getRequests('post', '/orders')).toEqual([]);
    expect(screen.getAllByText('Choose a supplier first')[0]).toBeOnTheScreen();
  });

  it('names the line whose quantity is invalid', async () => {
    const { user } = await renderEditor(addDraft());
    await user.clear(getQuantityInput('Gauze'));

    await pressButtons(user, 'Save draft');

    expect(screen.getByText('Check the quantity of Gauze')).toBeOnTheScreen();
  });

  it('creates one draft when a timed-out save is retried', async () => {
    const { user } = await renderEditor();
    await selectOption(user, 'Supplier', supplier.id);
    api.dropNextWriteResponse();

    await pressButtons(user, 'Save draft', 'Retry');

    expect(api.getRequests('post', '/orders')).toHaveLength(2);
    expect(api.state.orders).toHaveLength(1);
  });

  describe('with an edit made before the response', () => {
    async function editDuringSave() {
      const { user } = await renderEditor();
      await selectOption(user, 'Supplier', supplier.id);
      await pressButtons(user, 'Suggest from low stock');
      api.dropNextWriteResponse();
      await pressButtons(user, 'Save draft', 'Increase Quantity of Gauze', 'Retry');
      return user;
    }

    it('keeps the edit in the form', async () => {
      await editDuringSave();

      expect(getQuantityInput('Gauze')).toHaveDisplayValue('37');
    });

    it('stores the edit in the same draft on the next save', async () => {
      const user = await editDuringSave();

      await pressButtons(user, 'Save draft');

      expect(api.state.orders).toMatchObject([{ lines: [{ quantity: '37' }, { quantity: '31' }] }]);
    });
  });

  it('asks before leaving unsaved lines', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Suggest from low stock', 'Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('a draft that someone else changed', () => {
  async function saveOverNewerEdit() {
    const draft = addDraft();
    const { user } = await renderEditor(draft);
    updateOrder(draft, { lines: [{ ...draft.lines[0], quantity: '99' }] });
    await pressButtons(user, 'Increase Quantity of Gauze', 'Save draft');
    return { draft, user };
  }

  it('is not overwritten, and the form is kept', async () => {
    const { draft } = await saveOverNewerEdit();

    expect(draft.lines[0].quantity).toBe('99');
    expect(getQuantityInput('Gauze')).toHaveDisplayValue('6');
  });

  it('can be loaded', async () => {
    const { user } = await saveOverNewerEdit();

    await pressButtons(user, 'Load the new version');

    expect(getQuantityInput('Gauze')).toHaveDisplayValue('99');
  });

  it('can be overwritten on purpose', async () => {
    const { draft, user } = await saveOverNewerEdit();

    await pressButtons(user, 'Keep mine', 'Save draft');

    expect(draft.lines[0].quantity).toBe('6');
  });
});
