import { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildTransfer } from '@dev/fakeApi/records/transfers';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function renderTransfers(items, role = 'manager') {
  const api = new FakeApi();
  api.stub('get', '/transfers', { items, next_cursor: null });
  return renderApp({ api, role, route: 'Transfers' });
}

it('names the other center of each transfer', async () => {
  const incoming = buildTransfer({
    id: 'transfer-2',
    direction: 'incoming',
    source_center_name: 'Lumen',
  });

  await renderTransfers([buildTransfer(), incoming]);

  expect(screen.getByText('To Northgate Medical')).toBeVisible();
  expect(screen.getByText('From Lumen')).toBeVisible();
});

it('filters by transfers to receive', async () => {
  const { api, user } = await renderTransfers([buildTransfer()]);

  await user.press(screen.getByRole('radio', { name: 'To receive' }));

  const { query } = api.getRequests('get', '/transfers').at(-1);
  expect(Object.fromEntries(query)).toEqual({ status: 'in_transit', direction: 'incoming' });
});

it('offers a manager the first transfer', async () => {
  await renderTransfers([]);

  expect(screen.getByText('No transfers yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New transfer' })).toBeVisible();
});

it('offers staff no new transfer', async () => {
  await renderTransfers([buildTransfer()], 'staff');

  expect(screen.queryByRole('button', { name: 'New transfer' })).toBeNull();
});
