import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import { useDevice } from '@/services/dependencies';
import type { PickedFile } from '@/services/device/types';
import {
  useAddAttachmentMutation,
  useDeleteAttachmentMutation,
} from '@/services/entities/deliveryNotes';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export function useAttachments(noteId: string) {
  const { t } = useTranslation('deliveryNotes');
  const { camera, files, system } = useDevice();
  const [addAttachment] = useAddAttachmentMutation();
  const [deleteAttachment] = useDeleteAttachmentMutation();

  const upload = useWrite({
    send: (body: PickedFile, idempotencyKey) =>
      addAttachment({ noteId, body, idempotencyKey }).unwrap(),
    onSuccess: () => showToast({ message: t('attachments.added') }),
  });
  const removal = useWrite({
    send: (attachmentId: string) => deleteAttachment({ noteId, attachmentId }).unwrap(),
  });

  async function uploadFile(file: PickedFile | null) {
    if (!file) return;
    if ((file.byteCount ?? 0) > MAX_FILE_BYTES) {
      showToast({ message: t('errors.attachment_too_large'), tone: 'error' });
      return;
    }
    await upload.submit(file);
  }

  async function takePhoto() {
    if ((await camera.requestPermission()) === 'granted') {
      await uploadFile(await files.takePhoto());
      return;
    }
    const action = { label: t('attachments.openSettings'), onPress: system.openSettings };
    showToast({ message: t('attachments.cameraDenied'), tone: 'error', action });
  }

  return {
    takePhoto,
    pickPhoto: async () => uploadFile(await files.pickPhoto()),
    pickPdf: async () => uploadFile(await files.pickDocument(['application/pdf'])),
    removeAttachment: removal.submit,
    isUploading: upload.isPending,
    isRemoving: removal.isPending,
  };
}
