import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { PageLayout } from '@/components/layout/PageLayout';
import type { ScreenProps } from '@/navigation/types';
import { toApiError } from '@/services/core/apiError';
import { useGetDeliveryNoteQuery } from '@/services/entities/deliveryNotes';

import { NoteView } from './verification/NoteView';

export function NoteVerificationScreen({ route }: ScreenProps<'NoteVerification'>) {
  const { t } = useTranslation('deliveryNotes');
  const { noteId, startScanning = false } = route.params;
  const query = useGetDeliveryNoteQuery(noteId);
  const isDeleted = query.isError && toApiError(query.error).status === 404;

  if (!query.currentData || isDeleted) {
    return (
      <PageLayout title={t('untitledNote')} scrollable>
        <QueryPlaceholder query={query} />
      </PageLayout>
    );
  }
  return (
    <NoteView key={noteId} note={query.currentData} query={query} startScanning={startScanning} />
  );
}
