import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useToday } from '@/components/ComponentContext';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useWrite } from '@/hooks/core/useWrite';
import { translateError } from '@/locales/translateError';
import type { Schemas } from '@/models/api';
import type { Order } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCreateDeliveryNoteMutation } from '@/services/entities/deliveryNotes';

import { buildMissingOrderLines } from './newLines';
import { newNoteSchema, type NewNoteValues } from './schemas';

interface NoteCreation {
  body: Schemas['DeliveryNoteCreateRequest'];
  startScanning: boolean;
}

function buildRequest({ order_id, lines, ...fields }: NewNoteValues): NoteCreation['body'] {
  return {
    ...fields,
    order_id: order_id || null,
    lines: lines.map(({ product_id, quantity, lot, expiry_date }) => ({
      product_id,
      expected_quantity: quantity,
      lot,
      expiry_date,
    })),
  };
}

export function useNewNoteForm(initialOrder: Order | undefined) {
  const navigation = useAppNavigation();
  const today = useToday();
  const form = useForm({
    resolver: yupResolver(newNoteSchema),
    defaultValues: {
      order_id: initialOrder?.id ?? '',
      supplier_id: initialOrder?.supplier_id ?? '',
      note_number: '',
      note_date: today,
      lines: initialOrder ? buildMissingOrderLines([], initialOrder) : [],
    },
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  const [createNote] = useCreateDeliveryNoteMutation();
  const creation = useWrite({
    send: ({ body }: NoteCreation, idempotencyKey) => createNote({ body, idempotencyKey }).unwrap(),
    onSuccess(note, { startScanning }) {
      guard.allowLeaving();
      navigation.replace('NoteVerification', { noteId: note.id, startScanning });
    },
    onError(error) {
      if (error.code !== 'duplicate_note_number') return false;
      form.setError('note_number', { message: translateError(error) }, { shouldFocus: true });
      return true;
    },
  });

  function save({ startScanning }: { startScanning: boolean }) {
    void form.handleSubmit((values) =>
      creation.submit({ body: buildRequest(values), startScanning }),
    )();
  }

  return { form, guard, save, isSaving: creation.isPending };
}

export type NewNoteForm = ReturnType<typeof useNewNoteForm>['form'];
