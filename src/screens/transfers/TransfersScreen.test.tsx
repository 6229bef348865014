import { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildTransfer } from '@dev/fakeApi/records/transfers';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function renderTransfers(items, role = 'manager') {
  const api = new FakeApi();
  api.stub('get', '/transfers', ({ query }) => ({
    items: items.filter((item) =>
      ['status', 'direction'].every((name) => !query.has(name) || query.get(name) === item[name]),
    ),
    next_cursor: null,
  }));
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
  const incoming = buildTransfer({
    id: 'transfer-2',
    direction: 'incoming',
    source_center_name: 'Lumen',
  });
  const { user } = await renderTransfers([buildTransfer(), incoming]);

  await user.press(screen.getByRole('radio', { name: 'To receive' }));

  expect(await screen.findByText('From Lumen')).toBeVisible();
  expect(screen.queryByText('To Northgate Medical')).toBeNull();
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
