import { pickFile } from '../support/pickFile';
import { expect, test } from './fixtures';
import { openMenuEntry } from './menu';

const FILE_NAME = 'Inventario almacén planta baja enero 2027 (revisado).csv';
const CLINIC_FILE = Buffer.from(
  [
    'Artículo;Ref.;Estante;EAN;Mín.;Máx.;Proveedor;Cantidad;Lote;Caducidad',
    'Sutura reabsorbible de ácido poliglicólico 4-0, aguja triangular de 19 mm, 75 cm;S40;A1;;10;40;Suturas Levante;24;S7730;03/04/2029',
    'Gasa estéril;G10;A2;8412345678905;20;80;;64;G2291;05/06/2024',
    'Mascarillas;M2R;B1;8.41E+12;;;;3;;',
    'Guantes de nitrilo;GN-M;B2;;12;;;46;;',
  ].join('\n'),
);

test('import', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'ImportProducts');
  await capture('import-file');

  await pickFile(app, t('spreadsheets:file.choose'), 'empty.csv', Buffer.from('Name'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-file-refused');

  await pickFile(app, t('spreadsheets:file.choose'), FILE_NAME, CLINIC_FILE);
  await expect(app.getText(FILE_NAME)).toBeVisible();
  await capture('import-columns');

  await app.tap(t('spreadsheets:import.continue'));
  await app.tap(page.getByRole('radio').first());
  await capture('import-question');

  await app.tap(t('spreadsheets:import.continue'));
  await expect(page.getByRole('checkbox')).toBeVisible();
  await capture('import-preview');

  await app.tap(page.getByRole('checkbox'));
  // A dry run gives the same report and leaves the demo data unchanged.
  await page.route('**/imports/products?*', async (route) => {
    await capture('import-progress');
    await route.continue({ url: `${route.request().url()}&dry_run=true` });
  });
  await app.tap(t('spreadsheets:preview.submit'));
  await expect(app.getText(t('spreadsheets:result.title'))).toBeVisible();
  await capture('import-result');
});

test('import of a workbook with several sheets', async ({
  app,
  page,
  signInToDemo,
  capture,
  t,
}) => {
  await page.route('**/imports/products/layout*', (route) =>
    route.fulfill({
      json: {
        sheet: 'Dental',
        sheets: ['Dental', 'Aesthetics', 'Office and cleaning supplies'],
        is_sheet_ambiguous: true,
        row_count: 12480,
        columns: [{ label: 'Bezeichnung', field: null, samples: ['Gauze', 'Masks'] }],
      },
    }),
  );
  await signInToDemo('manager');
  await openMenuEntry(app, t, 'ImportProducts');
  await pickFile(app, t('spreadsheets:file.choose'), 'stock.xlsx', CLINIC_FILE);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-sheets');
});

test('export', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  await openMenuEntry(app, t, 'ExportRecords');
  await capture('export-stock');

  await app.tap(app.getText(t('spreadsheets:export.movements.description')));
  await capture('export-movements');

  await page.context().setOffline(true);
  await capture('export-offline');
});
