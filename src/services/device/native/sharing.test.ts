import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Returns the file that the share sheet received. */
async function shareBytes(bytes, name = 'PO-0001.pdf') {
  const content = Uint8Array.from(bytes).buffer;
  await sharing.shareFile({ name, mimeType: 'application/pdf', content });
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a file with the given content', async () => {
  const file = await shareBytes([1, 2, 3]);

  expect([...file.bytesSync()]).toEqual([1, 2, 3]);
});

it('replaces an earlier file of the same name', async () => {
  await shareBytes([1, 2, 3]);

  const file = await shareBytes([4]);

  expect([...file.bytesSync()]).toEqual([4]);
});

it('replaces the characters of a name that a path or a URI reserves', async () => {
  const file = await shareBytes([1], 'Lot-A/7#2.xlsx');

  expect(file.name).toBe('Lot-A-7-2.xlsx');
});

it('deletes the shared files', async () => {
  const file = await shareBytes([1]);

  sharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
