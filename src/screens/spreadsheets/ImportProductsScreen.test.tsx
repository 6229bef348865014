import { FakeApiError } from '@dev/fakeApi/errors';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

const FILE = { name: 'stock.csv', mimeType: 'text/csv', byteCount: 90, formPart: new Blob([]) };
const LAYOUT = {
  sheet: null,
  sheets: [],
  is_sheet_ambiguous: false,
  row_count: 3,
  columns: [
    { label: 'Artículo', field: 'name', samples: ['Gauze', 'Masks'] },
    { label: 'Notes', field: null, samples: [] },
    { label: 'Count', field: null, samples: ['4', '12'] },
  ],
};
const REPORT = {
  created_count: 3,
  updated_count: 0,
  unchanged_count: 0,
  created_supplier_count: 0,
  lot_count: 0,
  expired_lot_count: 0,
  ignored_lot_count: 0,
  invalid_row_count: 0,
  error_count: 0,
  errors: [],
};
const REPORT_WITH_ERROR = {
  ...REPORT,
  invalid_row_count: 1,
  error_count: 1,
  errors: [{ row: 4, column: 'Count', code: 'invalid_number', params: { value: 'many' } }],
};

async function press(user, name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function pickFile({ file = FILE, layout = LAYOUT, report = REPORT } = {}) {
  const api = new FakeApi();
  api.stub('post', '/imports/products/layout', layout);
  api.stub('post', '/imports/products', report);
  const app = await renderApp({ api, route: 'ImportProducts' });
  app.device.files.pickDocument.mockResolvedValue(file);
  await press(app.user, 'Choose file');
  return app;
}

async function openPreview(report) {
  const app = await pickFile({ report });
  await press(app.user, 'Continue');
  return app;
}

async function chooseField(columnLabel, field) {
  const findPicker = () => screen.UNSAFE_getAllByProps({ label: columnLabel })[0];
  await act(async () => fireEvent(findPicker(), 'change', field));
}

function getLastQuery(api, path = '/imports/products') {
  return Object.fromEntries(api.getRequests('post', path).at(-1).query);
}

it('shows each filled column with its samples', async () => {
  await pickFile();

  expect(screen.getByText('Gauze · Masks')).toBeOnTheScreen();
  expect(screen.queryByText('Notes')).not.toBeOnTheScreen();
});

it('refuses a file over 10 MB without sending it', async () => {
  const { api } = await pickFile({ file: { ...FILE, byteCount: 11 * 1024 ** 2 } });

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/imports/products/layout')).toEqual([]);
});

it('names the cause when the server refuses the file', async () => {
  await pickFile({
    layout() {
      throw new FakeApiError(422, 'spreadsheet_too_many_rows', '', { limit: '50000' });
    },
  });

  expect(screen.getByText(/more than 50,000 rows/)).toBeOnTheScreen();
});

it('shows progress until the server answers', async () => {
  await pickFile({ layout: () => new Promise(() => {}) });

  expect(screen.getByText('Reading the file')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'File upload' })).toBeOnTheScreen();
});

it('previews with the fields that the user chose', async () => {
  const { api, user } = await pickFile();

  await chooseField('Count', 'quantity');
  await press(user, 'Continue');

  expect(getLastQuery(api)).toMatchObject({ columns: 'name,,quantity', dry_run: 'true' });
});

it('takes a field from its previous column', async () => {
  const { api, user } = await pickFile();

  await chooseField('Count', 'name');
  await press(user, 'Continue');

  expect(getLastQuery(api).columns).toBe(',,name');
});

it('needs a name column to continue', async () => {
  await pickFile();

  await chooseField('Artículo', 'ignored');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('reads the sheet that the user chooses', async () => {
  const layout = { ...LAYOUT, sheet: 'Dental', sheets: ['Dental', 'Office'] };
  const { api, user } = await pickFile({ layout });

  await press(user, 'Office', 'radio');

  expect(getLastQuery(api, '/imports/products/layout').sheet).toBe('Office');
});

it('asks about an ambiguous date and imports with the answer', async () => {
  const { api, user } = await openPreview(({ query }) => {
    if (query.has('date_order')) return REPORT;
    const readings = { day_first: '2029-04-03', month_first: '2029-03-04' };
    throw new FakeApiError(422, 'ambiguous_date_order', '', { value: '03/04/2029', ...readings });
  });

  await press(user, /4 March 2029/, 'radio');
  await press(user, 'Continue');
  await press(user, 'Import');

  expect(getLastQuery(api)).toMatchObject({
    date_order: 'month_first',
    skip_invalid_rows: 'false',
  });
});

it('lists an error with its row, column and cause', async () => {
  await openPreview(REPORT_WITH_ERROR);

  expect(screen.getByText('Row 4 · Count')).toBeOnTheScreen();
  expect(screen.getByText('“many” is not a number.')).toBeOnTheScreen();
});

it('blocks a file with errors', async () => {
  await openPreview(REPORT_WITH_ERROR);

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('skips the rows with errors when the user chooses to', async () => {
  const { api, user } = await openPreview(REPORT_WITH_ERROR);

  await press(user, 'Skip the row with errors', 'checkbox');
  await press(user, 'Import');

  expect(getLastQuery(api).skip_invalid_rows).toBe('true');
  expect(screen.getByText('1 row with errors was skipped.')).toBeOnTheScreen();
});

it('says that importing again adds no stock', async () => {
  await openPreview({ ...REPORT, created_count: 0, unchanged_count: 3, ignored_lot_count: 2 });

  expect(screen.getByText(/quantities in 2 rows are not added/)).toBeOnTheScreen();
});

it('retries an unanswered import with the same idempotency key', async () => {
  const { api, user } = await openPreview(REPORT);
  api.dropNextWriteResponse();
  await press(user, 'Import');

  await press(user, 'Retry');

  const [, first, retry] = api.getRequests('post', '/imports/products');
  expect(retry.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

it('opens the stock list from the result', async () => {
  const { user } = await openPreview(REPORT);
  await press(user, 'Import');

  await press(user, 'View stock');

  expect(screen.getByRole('tab', { name: 'Stock' })).toBeSelected();
});

it('asks before leaving an unfinished import', async () => {
  const { user } = await pickFile();

  await press(user, 'Continue');
  await user.press(screen.getAllByRole('button', { name: 'Back' })[0]);

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('disables the import while offline', async () => {
  const { device } = await openPreview(REPORT);

  await device.connectivity.setConnected(false);

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});
