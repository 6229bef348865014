import { pickFile } from '../support/pickFile';
import { test } from './fixtures';
import { openMenuEntry } from './menu';
import { LONG_NAME, scrollToEnd } from './support';

const GLOVES_CODE = '(01)08437719261231(17)310831(10)G5512';
const GLOVES_OTHER_LOT_CODE = '(01)08437719254226(17)310831(10)G7001';
const ARTICAINE_CODE = '(01)08437719100004(17)300430(10)LD4471';

async function openNote({ app, t }, noteNumber) {
  await openMenuEntry(app, t, 'DeliveryNotes');
  await app.tap(app.getText(new RegExp(`^${noteNumber}`)));
}

test('list and new note, as staff', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('staff');
  await app.openTab(t('session:tabs.DeliveryNotesTab'));
  await app.getText(t('deliveryNotes:list.expected')).waitFor();
  await capture('notes-list');
  await app.getField(t('deliveryNotes:list.search')).fill('zzz');
  await app.getText(t('lists.noMatches')).waitFor();
  await capture('notes-no-matches');
  await app.tap(t('deliveryNotes:newNote'));
  await app.tap(t('actions.save'));
  await capture('note-new-invalid');
  await app.tap(t('documents:scan'));
  await app.scan(ARTICAINE_CODE);
  await app.getButton(t('deliveryNotes:scanner.addToNote')).waitFor();
  await capture('note-new-scan');
  await page.reload();
  await app.openTab(t('session:tabs.DeliveryNotesTab'));
  await app.tap(app.getText(t('deliveryNotes:list.receive')).first());
  await capture('note-new-from-order');
});

test("pending notes, from Home's tile", async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await app.tap(new RegExp(t('home:tiles.pendingNotes')));
  await app.getText(t('deliveryNotes:list.expected')).waitFor();
  await capture('notes-pending');
});

test('empty list', async ({ app, signInToDemo, capture, t }) => {
  await signInToDemo('manager', 'Lumen Aesthetics');
  await openMenuEntry(app, t, 'DeliveryNotes');
  await app.getText(t('deliveryNotes:list.empty.title')).waitFor();
  await capture('notes-empty');
});

test('verification', async ({ app, page, signInToDemo, capture, t }) => {
  await signInToDemo('manager');
  await openNote({ app, t }, 'M-20533');
  await app.getButton(t('deliveryNotes:check.ok')).waitFor();
  await capture('note-verification');
  await app.tap(t('deliveryNotes:reject.action'));
  await capture('note-rejection');
  await app.tap(t('actions.cancel'));
  await app.tap(t('deliveryNotes:check.discrepancy'));
  await app.tap(t('deliveryNotes:line.saveDiscrepancy'));
  await capture('note-discrepancy');
  await app.tap(t('deliveryNotes:attachments.title'));
  await capture('note-attachments-empty');
  await app.tap(app.getButton(t('actions.close')).last());
  await page.context().setOffline(true);
  await capture('note-offline');
});

test('verification, as staff without the camera', async ({
  app,
  page,
  signInToDemo,
  capture,
  t,
}) => {
  await signInToDemo('staff', undefined, { camera: 'denied' });
  await app.openTab(t('session:tabs.DeliveryNotesTab'));
  await app.tap(app.getText(/^M-20533/));
  await app.getButton(t('deliveryNotes:check.ok')).waitFor();
  await capture('note-staff');
  await scrollToEnd(page);
  await capture('note-details');
  await app.tap(app.getText(t('deliveryNotes:details.edit')));
  await capture('note-header-sheet');
  await app.tap(app.getButton(t('actions.close')).last());
  await app.tap(t('deliveryNotes:scanner.next'));
  await capture('note-camera-denied');
});

test('note without lines, then checked by staff', async ({ api, app, signInAs, capture, t }) => {
  const supplier = await api.post('/suppliers', { name: 'Norte' });
  await api.post('/products', { name: 'Gauze', unit: 'pack' });
  await api.post('/delivery-notes', { supplier_id: supplier.id, note_number: 'A-1' });
  await signInAs('staff');
  await app.openTab(t('session:tabs.DeliveryNotesTab'));
  await app.tap(/A-1/);
  await capture('note-without-lines');
  await app.tap(t('documents:addProduct'));
  await app.tap(/^Gauze/);
  await app.tap(t('deliveryNotes:check.ok'));
  await app.getText(t('deliveryNotes:confirm.awaitingManager')).waitFor();
  await capture('note-awaiting-manager');
});

for (const [name, code] of Object.entries({
  line: GLOVES_CODE,
  'other-lot': GLOVES_OTHER_LOT_CODE,
  unlisted: ARTICAINE_CODE,
})) {
  test(`scan of a package: ${name}`, async ({ app, page, signInToDemo, capture, t }) => {
    await signInToDemo('staff');
    await app.openTab(t('session:tabs.DeliveryNotesTab'));
    await app.tap(app.getText(/^M-20533/));
    await app.tap(t('deliveryNotes:scanner.next'));
    await Promise.all([page.waitForResponse(/by-barcode/), app.scan(code)]);
    await capture(`note-scan-${name}`);
  });
}

for (const [status, noteNumber] of Object.entries({ verified: 'A-20418', rejected: 'DI-7712' })) {
  test(`${status} note, as admin`, async ({ app, signInToDemo, capture, t }) => {
    await signInToDemo('admin');
    await openNote({ app, t }, noteNumber);
    await app.getText(t(`deliveryNotes:outcome.${status}`)).waitFor();
    await capture(`note-${status}`);
  });
}

test('warnings, long names and an attachment', async ({ app, api, signInAs, capture, t }) => {
  const supplier = await api.post('/suppliers', {
    name: 'Distribuciones Sanitarias del Cantábrico y Asociados',
  });
  const product = await api.post('/products', { name: LONG_NAME, unit: 'box' });
  const order = await api.post('/orders', {
    supplier_id: supplier.id,
    lines: [{ product_id: product.id, quantity: 120000 }],
  });
  await api.post(`/orders/${order.id}/send`);
  const line = {
    product_id: product.id,
    expected_quantity: 120000,
    received_quantity: 125000,
    lot: 'LOT-2020-0001-AB',
    expiry_date: '2020-09-30',
    check: 'ok',
  };
  await api.post('/delivery-notes', {
    supplier_id: supplier.id,
    order_id: order.id,
    note_number: 'ALB-2027-000123',
    lines: [line],
  });
  await signInAs('manager');
  await openNote({ app, t }, 'ALB-2027');
  await app.tap(app.getText(LONG_NAME));
  await capture('note-long-names');
  await app.tap(t('deliveryNotes:confirm.action'));
  await capture('note-confirm-warnings');
  await app.tap(t('actions.cancel'));
  await app.tap(t('deliveryNotes:attachments.title'));
  await pickFile(
    app,
    t('deliveryNotes:attachments.pickPdf'),
    'ALB-2027-000123.pdf',
    Buffer.from('%PDF-1.7'),
  );
  await app.getText('ALB-2027-000123.pdf').waitFor();
  await capture('note-attachments');
});
