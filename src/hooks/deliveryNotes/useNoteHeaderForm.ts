import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useWrite } from '@/hooks/core/useWrite';
import { translateError } from '@/locales/translateError';
import type { DeliveryNote } from '@/models/deliveryNotes';
import { useUpdateDeliveryNoteMutation } from '@/services/entities/deliveryNotes';

import { noteHeaderSchema, type NoteHeaderValues } from './schemas';

/** Corrects the number and date of a pending note. */
export function useNoteHeaderForm(
  { id, note_number, note_date }: DeliveryNote,
  onSaved: () => void,
) {
  const form = useForm({
    resolver: yupResolver(noteHeaderSchema),
    defaultValues: { note_number, note_date },
  });
  const [updateNote] = useUpdateDeliveryNoteMutation();
  const update = useWrite({
    send: (body: NoteHeaderValues) => updateNote({ noteId: id, body }).unwrap(),
    onSuccess: onSaved,
    onError(error) {
      if (error.code !== 'duplicate_note_number') return false;
      form.setError('note_number', { message: translateError(error) }, { shouldFocus: true });
      return true;
    },
  });
  return { form, save: form.handleSubmit(update.submit), isSaving: update.isPending };
}
