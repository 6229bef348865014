import { FakeApi } from '@dev/fakeApi/FakeApi';
import { addProduct } from '@dev/fakeApi/records/products';
import { renderApp } from '@dev/testing/renderApp';
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

const ROUTES = [
  'HomeTab',
  'StockTab',
  'ScanTab',
  'OrdersTab',
  'MoreTab',
  'Alerts',
  'CenterPicker',
  'ChangePassword',
  'DeliveryNotes',
  'ExportRecords',
  'ImportProducts',
  'LotTrace',
  'Movements',
  'NewDeliveryNote',
  'NewStockCount',
  'NewTransfer',
  'OrderEditor',
  'ProductDetail',
  'ProductEditor',
  'Settings',
  'SupplierEditor',
  'Suppliers',
];

function hasLabel({ props }) {
  return Boolean(props['aria-label'] ?? props.accessibilityLabel);
}

function isNamedControl(element) {
  if (element.type === 'TextInput') return hasLabel(element);
  const hasRole = Boolean(element.props.role ?? element.props.accessibilityRole);
  return hasRole && (hasLabel(element) || within(element).queryAllByText(/\w/).length > 0);
}

function listControls() {
  return screen.root.findAll(
    ({ type, props }) => type === 'TextInput' || (type === 'View' && props.onClick),
  );
}

it.each(ROUTES)('gives every control of %s a role and a name', async (route) => {
  const api = new FakeApi();
  const { id } = addProduct(api.state, { lots: [{ lot: 'L1', quantity: '4' }] });
  const params = route.startsWith('Product') ? { productId: id } : undefined;
  await renderApp({ api, route, params });

  const controls = listControls().filter((control) => !isHiddenFromAccessibility(control));

  expect(controls).not.toHaveLength(0);
  expect(controls.filter((control) => !isNamedControl(control))).toHaveLength(0);
});
