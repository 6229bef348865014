import { t } from 'i18next';

import { AppText } from '@/components/ui/AppText';
import { useGetProductForecastQuery } from '@/services/entities/forecasts';

/** Rounds to a coarser unit as the estimate gets less certain. */
export function formatStockDuration(dayCount: number): string {
  if (dayCount < 14) return t('forecasts:duration.days', { count: dayCount });
  if (dayCount < 84) return t('forecasts:duration.weeks', { count: Math.round(dayCount / 7) });
  if (dayCount <= 365) return t('forecasts:duration.months', { count: Math.round(dayCount / 30) });
  return t('forecasts:duration.overYear');
}

/** "Lasts about 7 weeks". Renders nothing without a forecast or without usable stock. */
export function StockDurationText({ productId }: { productId: string }) {
  const dayCount = useGetProductForecastQuery(productId).currentData?.days_of_stock;
  if (!dayCount) return null;

  return (
    <AppText variant="caption" color="secondary">
      {formatStockDuration(dayCount)}
    </AppText>
  );
}
