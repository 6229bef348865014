import { useTranslation } from 'react-i18next';

import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import type { StockCount } from '@/models/stockCounts';

const STATUS_STYLES: Record<StockCount['status'], Omit<StatusPillProps, 'label'>> = {
  open: { icon: 'pending', tone: 'warning' },
  posted: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'block', tone: 'neutral' },
};

export function CountStatusPill({ status }: Pick<StockCount, 'status'>) {
  const { t } = useTranslation('stockCounts');
  return <StatusPill label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
