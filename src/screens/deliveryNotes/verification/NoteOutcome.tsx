import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { Notice } from '@/components/ui/Notice';
import type { DeliveryNote } from '@/models/deliveryNotes';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** Who confirmed or rejected the note, and when. */
export function NoteOutcome({ note }: { note: DeliveryNote }) {
  const { t } = useTranslation('deliveryNotes');
  const timeZone = useTimeZone();
  if (note.status === 'pending' || !note.verified_at) return null;
  return (
    <Notice
      tone={note.status === 'verified' ? 'success' : 'danger'}
      title={t(`outcome.${note.status}`)}
      message={joinDetails(note.verified_by_name, formatTimestamp(note.verified_at, timeZone))}
    />
  );
}
