import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { OrderDetail } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { NoteStatusPill } from '@/screens/deliveryNotes/NoteStatusPill';
import { formatCalendarDate } from '@/utils/dates';

export function OrderNotesSection({ notes }: { notes: OrderDetail['delivery_notes'] }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  if (notes.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('deliveryNotes')} />
      <RowGroup>
        {notes.map((note) => (
          <ListRow
            key={note.id}
            title={note.note_number}
            subtitle={formatCalendarDate(note.note_date)}
            pills={<NoteStatusPill status={note.status} />}
            onPress={() => navigation.navigate('NoteVerification', { noteId: note.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
