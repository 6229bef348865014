import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeApi/errors';
import { createDeliveryApi, openNote } from '@dev/testing/deliveryNotes';

const UPLOAD_ROUTE = '/delivery-notes/{note_id}/attachments';
const FILE_ROUTE = `${UPLOAD_ROUTE}/{attachment_id}`;
const PHOTO = { name: 'note.jpg', mimeType: 'image/jpeg', byteCount: 2048, formPart: new Blob() };
const ATTACHMENT = {
  id: 'attachment-1',
  file_name: 'note.jpg',
  content_type: 'image/jpeg',
  byte_count: 2048,
  created_at: '2027-01-11T09:00:00Z',
};

let api;
let note;

async function openSheet() {
  const actions = await openNote(api, note);
  await actions.press('Attachments');
  return actions;
}

beforeEach(() => {
  const delivery = createDeliveryApi();
  api = delivery.api;
  note = delivery.addNote([{ check: 'ok' }]);
});

it('lists a photo once it is uploaded', async () => {
  api.stub('post', UPLOAD_ROUTE, () => note.attachments.push(ATTACHMENT));
  const { device, press } = await openSheet();
  device.files.takePhoto.mockResolvedValue(PHOTO);

  await press('Take a photo');

  expect(await screen.findByText('note.jpg')).toBeOnTheScreen();
});

it('refuses a file over 10 MB before uploading it', async () => {
  const { device, press } = await openSheet();
  device.files.pickPhoto.mockResolvedValue({ ...PHOTO, byteCount: 11_000_000 });

  await press('Gallery');

  expect(screen.getByText('An attachment can be at most 10 MB')).toBeOnTheScreen();
});

it("shows the server's refusal of a file", async () => {
  api.stub('post', UPLOAD_ROUTE, () => {
    throw new FakeApiError(422, 'unsupported_attachment');
  });
  const { device, press } = await openSheet();
  device.files.pickDocument.mockResolvedValue(PHOTO);

  await press('PDF');

  expect(screen.getByText('An attachment must be a photo or a PDF')).toBeOnTheScreen();
});

it('confirms a note whose upload failed', async () => {
  api.stub('post', UPLOAD_ROUTE, () => {
    throw new FakeApiError(422, 'unsupported_attachment');
  });
  const { device, press } = await openSheet();
  device.files.pickDocument.mockResolvedValue(PHOTO);
  await press('PDF', 'Close');

  await press('Confirm into stock', 'Add to stock');

  expect(note.status).toBe('verified');
});

it('links to the system settings when the camera is denied', async () => {
  const { device, press } = await openSheet();
  device.camera.status = 'denied';

  await press('Take a photo', 'Settings');

  expect(device.system.openSettings).toHaveBeenCalled();
});

it('opens an attachment in the share sheet', async () => {
  note.attachments.push(ATTACHMENT);
  api.stub('get', FILE_ROUTE, {});
  const { device, press } = await openSheet();

  await press(/^\W*note\.jpg/);

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'note.jpg' }),
  );
});

it('removes an attachment after asking', async () => {
  note.attachments.push(ATTACHMENT);
  api.stub('delete', FILE_ROUTE, () => void note.attachments.pop());
  const { press } = await openSheet();

  await press('Remove note.jpg', 'Remove attachment');

  expect(await screen.findByText(/Keep a photo of the paper note/)).toBeOnTheScreen();
});
