import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { DeliveryNoteSummary } from '@/models/deliveryNotes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DocumentCard } from '@/screens/documents/DocumentCard';
import { formatCalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { NoteProgress } from '../NoteProgress';
import { NoteStatusPill } from '../NoteStatusPill';

export const NoteCard = memo(function NoteCard({ note }: { note: DeliveryNoteSummary }) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  return (
    <DocumentCard
      title={note.supplier_name}
      statusPill={<NoteStatusPill status={note.status} />}
      details={joinDetails(
        note.note_number,
        formatCalendarDate(note.note_date),
        note.order_number && t('linkedOrder', { number: note.order_number }),
      )}
      onPress={() => navigation.navigate('NoteVerification', { noteId: note.id })}
    >
      {note.status === 'pending' && (
        <NoteProgress checkedCount={note.checked_count} lineCount={note.line_count} />
      )}
      {note.discrepancy_count > 0 && (
        <Row>
          <StatusPill
            icon="warning-amber"
            tone="warning"
            label={t('discrepancyCount', { count: note.discrepancy_count })}
          />
        </Row>
      )}
    </DocumentCard>
  );
});
