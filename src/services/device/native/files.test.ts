import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

it.each([
  ['takePhoto', launchCameraAsync],
  ['pickPhoto', launchImageLibraryAsync],
  ['pickDocument', getDocumentAsync],
])('resolves %s to null when the user cancels', async (method, picker) => {
  picker.mockResolvedValue({ canceled: true, assets: null });

  expect(await files[method]()).toBeNull();
});

it("describes a document in the form that React Native's FormData uploads", async () => {
  const asset = { uri: 'file:///cache/1.pdf', name: 'A-1.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ assets: [{ ...asset, size: 2_048 }] });

  expect(await files.pickDocument(['application/pdf'])).toEqual({
    name: 'A-1.pdf',
    mimeType: 'application/pdf',
    byteCount: 2_048,
    formPart: { uri: 'file:///cache/1.pdf', name: 'A-1.pdf', type: 'application/pdf' },
  });
});

it('gives a name and a type to a photo that has neither, as an Android upload requires', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1', fileName: null }] });

  const { formPart } = await files.takePhoto();

  expect(formPart).toEqual({ uri: 'file:///cache/1', name: 'photo.jpg', type: 'image/jpeg' });
});
