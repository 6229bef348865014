import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { Product } from '@/models/products';
import { SectionPlaceholder } from '@/screens/shared/SectionPlaceholder';
import { useGetProductForecastQuery } from '@/services/entities/forecasts';
import { useTheme } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';
import { formatCalendarDate } from '@/utils/dates';
import { isPositiveQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';

import { StockChart } from './StockChart';

/** The product's stock over the last 90 days. A product that never moved has no chart. */
export function StockChartCard({ product }: { product: Product }) {
  const { t } = useTranslation('forecasts');
  const { colors } = useTheme();
  const query = useGetProductForecastQuery(product.id, { skip: !product.has_movements });
  const forecast = query.currentData;

  if (!product.has_movements) return null;
  const firstPoint = forecast?.stock_history[0];
  if (!firstPoint) {
    return (
      <>
        <SectionHeading title={t('chart.title')} />
        <SectionPlaceholder query={query} />
      </>
    );
  }

  const summary = t('chart.summary', {
    first: formatQuantityWithUnit(firstPoint.quantity, product.unit),
    last: formatQuantityWithUnit(product.total_quantity, product.unit),
    used: forecast.used_quantity,
  });
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={summary}
      colors={[colors.gradientStart, colors.gradientEnd]}
      end={{ x: 0.7, y: 1 }}
      style={styles.card}
    >
      <Row wrap justify="space-between">
        <AppText variant="label" color="onSolid">
          {t('chart.title')}
        </AppText>
        <AppText variant="caption" color="onSolid">
          {t('chart.used', { used: forecast.used_quantity })}
        </AppText>
      </Row>
      <StockChart
        quantities={forecast.stock_history.map((point) => point.quantity)}
        minLevel={product.min_level}
      />
      <Row wrap justify="space-between">
        <AppText variant="caption" color="onSolid">
          {formatCalendarDate(firstPoint.day, 'D MMM')}
        </AppText>
        {isPositiveQuantity(product.min_level) && (
          <Row gap="xs">
            <AppIcon name="more-horiz" size={16} color="onSolid" />
            <AppText variant="caption" color="onSolid">
              {t('chart.minLegend', { level: product.min_level })}
            </AppText>
          </Row>
        )}
        <AppText variant="caption" color="onSolid">
          {t('chart.today')}
        </AppText>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});
