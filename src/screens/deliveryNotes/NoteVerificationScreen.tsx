import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { DocumentPlaceholder, isNotFound } from '@/screens/documents/DocumentPlaceholder';
import { useGetDeliveryNoteQuery } from '@/services/entities/deliveryNotes';

import { NoteView } from './verification/NoteView';

export function NoteVerificationScreen({ route }: ScreenProps<'NoteVerification'>) {
  const { t } = useTranslation('deliveryNotes');
  const { noteId, startScanning = false } = route.params;
  const query = useGetDeliveryNoteQuery(noteId);
  const note = query.currentData;

  if (!note || isNotFound(query)) return <DocumentPlaceholder title={t('unnamed')} query={query} />;
  return <NoteView key={noteId} note={note} query={query} startScanning={startScanning} />;
}
