import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Schemas } from '@/models/api';
import type { DeliveryNote, DeliveryNoteLine } from '@/models/deliveryNotes';
import {
  useAddNoteLineMutation,
  useDeleteNoteLineMutation,
  useSplitNoteLineMutation,
} from '@/services/entities/deliveryNotes';
import { parseQuantity } from '@/utils/quantities';

import { findAddedLine, isUnchecked } from './lineSelection';
import type { LineForm } from './useLineForm';

interface LineSplit {
  lineId: string;
  body: Schemas['NoteLineSplitRequest'];
}

/** Adds, splits and removes lines, and opens the line that needs attention next. */
export function useLineActions(note: DeliveryNote, { values, openLine, saveEdits }: LineForm) {
  const { t } = useTranslation('deliveryNotes');
  const noteId = note.id;
  const [addNoteLine] = useAddNoteLineMutation();
  const [splitNoteLine] = useSplitNoteLineMutation();
  const [deleteNoteLine] = useDeleteNoteLineMutation();

  const addition = useWrite({
    async send(body: Schemas['NoteLineRequest'], idempotencyKey) {
      const { lines } = await addNoteLine({ noteId, body, idempotencyKey }).unwrap();
      return lines.findLast((line) => line.product_id === body.product_id);
    },
    onSuccess: openLine,
  });

  const split = useWrite({
    async send({ lineId, body }: LineSplit, idempotencyKey) {
      const { lines } = await splitNoteLine({ noteId, lineId, body, idempotencyKey }).unwrap();
      const uncheckedSource = lines.find((line) => line.id === lineId && isUnchecked(line));
      return uncheckedSource ?? findAddedLine(note.lines, lines);
    },
    onSuccess: openLine,
  });

  const removal = useWrite({
    send: (lineId: string) => deleteNoteLine({ noteId, lineId }).unwrap(),
    onSuccess: ({ lines }) => openLine(lines.find(isUnchecked)),
  });

  /** The new line takes the remainder, so the open line must not hold the whole quantity. */
  function splitLine({ id, expected_quantity }: DeliveryNoteLine, body: LineSplit['body']) {
    if (
      expected_quantity !== null &&
      parseQuantity(values.received_quantity) === expected_quantity
    ) {
      showToast({ message: t('line.lowerQuantityFirst'), tone: 'info' });
      return;
    }
    saveEdits(() => split.submit({ lineId: id, body }));
  }

  return {
    addLine: (body: Schemas['NoteLineRequest']) => saveEdits(() => addition.submit(body)),
    splitLine,
    removeLine: removal.submit,
    isPending: addition.isPending || split.isPending || removal.isPending,
  };
}

export type LineActions = ReturnType<typeof useLineActions>;
