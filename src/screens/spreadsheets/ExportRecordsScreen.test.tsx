import { FakeApiError } from '@dev/fakeApi/errors';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openExport(kind, response = {}) {
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  const api = new FakeApi();
  api.stub('get', `/exports/${kind}`, response);
  return renderApp({ api, role: 'staff', route: 'ExportRecords', params: { kind } });
}

async function pressShare(user) {
  await user.press(screen.getByRole('button', { name: 'Share spreadsheet' }));
  await advanceTime();
}

it('opens the share sheet with the stock file', async () => {
  const { device, user } = await openExport('stock');

  await pressShare(user);

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'stock-2027-01-11.xlsx' }),
  );
});

it('exports the movements of the chosen days', async () => {
  const { api, user } = await openExport('movements');

  await user.press(screen.getByRole('radio', { name: '7 days' }));
  await pressShare(user);

  const [{ query }] = api.getRequests('get', '/exports/movements');
  expect([query.get('start_date'), query.get('end_date')]).toEqual(['2027-01-05', '2027-01-11']);
});

it('blocks a start date after the end date', async () => {
  const { user } = await openExport('movements');

  await user.paste(screen.getByLabelText('From'), '20/02/2027');

  expect(screen.getByRole('button', { name: 'Share spreadsheet' })).toBeDisabled();
});

it('shows why the server refused an export', async () => {
  const { user } = await openExport('movements', () => {
    throw new FakeApiError(422, 'export_too_large', '', { limit: 100000 });
  });

  await pressShare(user);

  expect(screen.getByText(/more than 100,000 movements/)).toBeOnTheScreen();
});

it('says that exporting needs a connection while offline', async () => {
  const { device } = await openExport('stock');

  await device.connectivity.setConnected(false);

  expect(screen.getByText('Connection needed to import or export')).toBeOnTheScreen();
});
