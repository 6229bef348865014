import { t } from 'i18next';

import type { IconName } from '@/components/ui/AppIcon';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import type { Alert, Urgency } from '@/models/alerts';
import type { Tone } from '@/styles/theme';
import { type CalendarDate, formatCalendarDate, formatRelativeDate } from '@/utils/dates';
import { formatQuantity, isPositiveQuantity } from '@/utils/quantities';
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
  // A no-break space keeps the number on the line of its unit.
  const quantity = formatQuantityWithUnit(alert.quantity, alert.unit).replace(' ', '\u00a0');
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

/** The expiry date of a lot, or what is on order of a product below its minimum. */
export function getAlertPill(alert: Alert): StatusPillProps {
  if (alert.expiry_date) {
    const { tone } = URGENCY_STYLES[alert.urgency];
    return { label: formatCalendarDate(alert.expiry_date), icon: 'event', tone };
  }
  if (isPositiveQuantity(alert.on_order_quantity)) {
    const quantity = formatQuantityWithUnit(alert.on_order_quantity, alert.unit);
    return { label: t('alerts:onOrder', { quantity }), icon: 'local-shipping', tone: 'info' };
  }
  return { label: t('alerts:notOnOrder'), icon: 'remove-shopping-cart', tone: 'neutral' };
}
