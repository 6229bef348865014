import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { hideIosWindowsDuring } from '@/components/dialogs/IosWindow';

import type { FileService, PickedFile } from '../types';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  // Makes iOS deliver JPEG in place of HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function createPickedFile(
  uri: string,
  name: string,
  mimeType: string,
  byteCount?: number,
): PickedFile {
  // React Native's FormData streams a file that is given as {uri, name, type}.
  const formPart = { uri, name, type: mimeType } as unknown as Blob;
  return { name, mimeType, byteCount: byteCount ?? null, formPart };
}

function toPickedPhoto({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const photo = assets?.[0];
  if (!photo) return null;
  return createPickedFile(
    photo.uri,
    photo.fileName ?? 'photo.jpg',
    photo.mimeType ?? 'image/jpeg',
    photo.fileSize,
  );
}

export const files: FileService = {
  takePhoto: () =>
    hideIosWindowsDuring(() => ImagePicker.launchCameraAsync(PHOTO_OPTIONS)).then(toPickedPhoto),
  pickPhoto: () =>
    hideIosWindowsDuring(() => ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)).then(
      toPickedPhoto,
    ),

  async pickDocument(mimeTypes) {
    const { assets } = await hideIosWindowsDuring(() => getDocumentAsync({ type: mimeTypes }));
    const document = assets?.[0];
    if (!document) return null;
    const mimeType = document.mimeType ?? 'application/octet-stream';
    return createPickedFile(document.uri, document.name, mimeType, document.size);
  },
};
