import { useTranslation } from 'react-i18next';

import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import type { TransferSummary } from '@/models/transfers';

const APPEARANCES = {
  incoming: { icon: 'move-to-inbox', tone: 'warning' },
  outgoing: { icon: 'local-shipping', tone: 'info' },
  received: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'block', tone: 'neutral' },
} satisfies Record<string, Omit<StatusPillProps, 'label'>>;

export function TransferStatusPill({ transfer }: { transfer: TransferSummary }) {
  const { t } = useTranslation('transfers');
  const state = transfer.status === 'in_transit' ? transfer.direction : transfer.status;

  return <StatusPill label={t(`states.${state}`)} {...APPEARANCES[state]} />;
}
