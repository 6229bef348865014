import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { hideIosWindowsDuring } from '@/components/dialogs/IosWindow';

import type { SharingService } from '../types';

const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharing: SharingService = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(getSharedDirectory(), name.replace(RESERVED_CHARACTERS, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    await hideIosWindowsDuring(() => shareAsync(file.uri, { mimeType }));
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
