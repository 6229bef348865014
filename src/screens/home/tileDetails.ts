import { t } from 'i18next';

import type { Dashboard } from '@/models/alerts';
import { formatRelativeDate, getToday, toCalendarDate } from '@/utils/dates';

function describeBelowMin({ below_min_count, below_min_on_order_count }: Dashboard): string {
  if (below_min_count === 0) return t('home:tiles.nothingLow');
  if (below_min_on_order_count === 0) return t('home:tiles.noneOnOrder');
  return t('home:tiles.onOrder', { count: below_min_on_order_count });
}

function describeOpenOrders(dashboard: Dashboard, timeZone: string): string {
  if (dashboard.oldest_open_order_sent_at === null) return t('home:tiles.noOpenOrders');
  const sentDate = toCalendarDate(dashboard.oldest_open_order_sent_at, timeZone);
  return t('home:tiles.oldestSent', {
    count: dashboard.open_order_count,
    relativeDate: formatRelativeDate(sentDate, getToday(timeZone)),
  });
}

/** Returns the line under the label of each tile. */
export function getTileDetails(dashboard: Dashboard, timeZone: string) {
  return {
    belowMin: describeBelowMin(dashboard),
    expiring: t('home:tiles.window', { count: dashboard.expiry_warning_days }),
    openOrders: describeOpenOrders(dashboard, timeZone),
    pendingNotes: t(dashboard.pending_note_count ? 'home:tiles.toVerify' : 'home:tiles.noNotes'),
  };
}
