import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { DeliveryNote } from '@/models/deliveryNotes';
import { useDeleteDeliveryNoteMutation } from '@/services/entities/deliveryNotes';

interface DeleteNoteButtonProps {
  note: DeliveryNote;
  onDeleted: () => void;
}

export function DeleteNoteButton({ note, onDeleted }: DeleteNoteButtonProps) {
  const { t } = useTranslation('deliveryNotes');
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteNote] = useDeleteDeliveryNoteMutation();
  const deletion = useWrite({
    send: () => deleteNote({ noteId: note.id }).unwrap(),
    onSuccess() {
      setIsConfirming(false);
      showToast({ message: t('deletion.done', { number: note.note_number }) });
      onDeleted();
    },
  });

  return (
    <>
      <AppButton
        variant="text"
        tone="danger"
        icon="delete-outline"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        visible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('actions.delete')}
        tone="danger"
        loading={deletion.isPending}
        onConfirm={deletion.submit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
