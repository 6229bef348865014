import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/StatusPill';
import type { DeliveryNoteStatus } from '@/models/deliveryNotes';

const APPEARANCES = {
  pending: { icon: 'schedule', tone: 'warning' },
  verified: { icon: 'check', tone: 'success' },
  rejected: { icon: 'block', tone: 'danger' },
} as const;

export function NoteStatusPill({ status }: { status: DeliveryNoteStatus }) {
  const { t } = useTranslation('deliveryNotes');
  return <StatusPill label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
