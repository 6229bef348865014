import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useRole } from '@/hooks/session/useRole';
import type { DeliveryNote } from '@/models/deliveryNotes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { DeleteNoteButton } from './DeleteNoteButton';
import { NoteHeaderSheet } from './NoteHeaderSheet';

interface NoteDetailsProps {
  note: DeliveryNote;
  onOpenAttachments: () => void;
  onDeleted: () => void;
}

export function NoteDetails({ note, onOpenAttachments, onDeleted }: NoteDetailsProps) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  const { isAdmin } = useRole();
  const [isEditing, setIsEditing] = useState(false);
  const { order_id: orderId } = note;
  const isPending = note.status === 'pending';

  return (
    <>
      <SectionHeading title={t('details.title')} />
      <RowGroup>
        <ListRow
          icon="receipt-long"
          title={joinDetails(note.note_number, formatCalendarDate(note.note_date))}
          subtitle={isPending ? t('details.edit') : note.supplier_name}
          onPress={isPending ? () => setIsEditing(true) : undefined}
        />
        {orderId && (
          <ListRow
            icon="local-shipping"
            title={t('details.order', { number: note.order_number })}
            onPress={() => navigation.navigate('OrderDetail', { orderId })}
          />
        )}
        {note.attachments.length > 0 && (
          <ListRow
            icon="attach-file"
            title={t('attachments.count', { count: note.attachments.length })}
            onPress={onOpenAttachments}
          />
        )}
      </RowGroup>
      {isAdmin && note.status !== 'verified' && (
        <DeleteNoteButton note={note} onDeleted={onDeleted} />
      )}
      {isEditing && <NoteHeaderSheet note={note} onClose={() => setIsEditing(false)} />}
    </>
  );
}
