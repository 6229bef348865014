import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import type { DeliveryNoteSummary } from '@/models/deliveryNotes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { NoteProgress } from '../NoteProgress';
import { NoteStatusPill } from '../NoteStatusPill';

export const DeliveryNoteRow = memo(function DeliveryNoteRow({
  note,
}: {
  note: DeliveryNoteSummary;
}) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('NoteVerification', { noteId: note.id })}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" fill numberOfLines={2}>
          {note.supplier_name}
        </AppText>
        <NoteStatusPill status={note.status} />
      </Row>
      <AppText variant="caption" color="secondary">
        {joinDetails(
          note.note_number,
          formatCalendarDate(note.note_date),
          note.order_number && t('linkedOrder', { number: note.order_number }),
        )}
      </AppText>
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
    </Card>
  );
});
