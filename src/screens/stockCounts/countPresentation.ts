import type { StatusPillProps } from '@/components/ui/StatusPill';
import type { CountLot, StockCount } from '@/models/stockCounts';

export const STATUS_STYLES: Record<StockCount['status'], Omit<StatusPillProps, 'label'>> = {
  open: { icon: 'pending', tone: 'warning' },
  posted: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'block', tone: 'neutral' },
};

export function getLotKey({ lot, expiry_date }: Pick<CountLot, 'lot' | 'expiry_date'>): string {
  return `${expiry_date}/${lot}`;
}
