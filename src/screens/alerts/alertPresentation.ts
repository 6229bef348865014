import { t } from 'i18next';

import type { IconName } from '@/components/ui/AppIcon';
import type { Alert, Urgency } from '@/models/alerts';
import type { Tone } from '@/styles/theme';
import { type CalendarDate, formatRelativeDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

export const URGENCY_STYLES: Record<Urgency, { icon: IconName; tone: Tone }> = {
  expired: { icon: 'event-busy', tone: 'danger' },
  out_of_stock: { icon: 'block', tone: 'danger' },
  below_min: { icon: 'arrow-downward', tone: 'danger' },
  expiring: { icon: 'schedule', tone: 'warning' },
};

/** "Lot K2207 expired 3 days ago · 2 tubes", or "3 boxes left · minimum 10". */
export function describeAlert(alert: Alert, today: CalendarDate): string {
  const quantity = formatQuantityWithUnit(alert.quantity, alert.unit);
  if (alert.expiry_date === null) {
    return joinDetails(
      alert.urgency === 'out_of_stock' ? t('alerts:noneLeft') : t('alerts:left', { quantity }),
      t('alerts:minimum', { quantity: formatQuantity(alert.min_level) }),
    );
  }
  const state = alert.urgency === 'expired' ? 'expired' : 'expiring';
  const relativeDate = formatRelativeDate(alert.expiry_date, today);
  const expiry = alert.lot
    ? t(`alerts:lot.${state}`, { lot: alert.lot, relativeDate })
    : t(`alerts:noLot.${state}`, { relativeDate });
  return joinDetails(expiry, quantity);
}
