import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Schemas } from '@/models/api';
import type { DeliveryNote } from '@/models/deliveryNotes';
import {
  useConfirmDeliveryNoteMutation,
  useRejectDeliveryNoteMutation,
} from '@/services/entities/deliveryNotes';

/** Confirms or rejects a note, each after its dialog. */
export function useNoteDecision(note: DeliveryNote) {
  const { t } = useTranslation('deliveryNotes');
  const noteId = note.id;
  const [dialog, setDialog] = useState<'confirm' | 'reject' | null>(null);
  const [confirmNote] = useConfirmDeliveryNoteMutation();
  const [rejectNote] = useRejectDeliveryNoteMutation();

  const confirmation = useWrite({
    send: (body: Schemas['NoteConfirmationRequest'], idempotencyKey) =>
      confirmNote({ noteId, body, idempotencyKey }).unwrap(),
    onSuccess: () => showToast({ message: t('confirm.done', { number: note.note_number }) }),
    // The note is fetched again, and the next dialog shows any new warning.
    onError: () => setDialog(null),
  });

  const rejection = useWrite({
    send: (_input: void, idempotencyKey) => rejectNote({ noteId, idempotencyKey }).unwrap(),
    onSuccess: () => showToast({ message: t('reject.done', { number: note.note_number }) }),
    onError: () => setDialog(null),
  });

  /** Acknowledges only the warnings that the dialog shows. */
  function confirm() {
    return confirmation.submit({
      confirm_expired: note.lines.some((line) => line.is_expired),
      confirm_excess: note.excesses.length > 0,
    });
  }

  return {
    dialog,
    setDialog,
    confirm,
    reject: () => rejection.submit(),
    isPending: confirmation.isPending || rejection.isPending,
  };
}
