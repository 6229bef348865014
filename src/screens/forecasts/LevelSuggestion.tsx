import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import type { SuggestedLevels } from '@/models/forecasts';
import type { Product } from '@/models/products';
import { useGetProductForecastQuery } from '@/services/entities/forecasts';
import { formatQuantityWithUnit } from '@/utils/units';

interface LevelSuggestionProps {
  product: Pick<Product, 'id' | 'unit'>;
  /** Fills the form's fields. Nothing is saved until the form is. */
  onApply: (levels: SuggestedLevels) => void;
}

/** Offers minimum and maximum levels from usage. Renders nothing without a forecast. */
export function LevelSuggestion({ product, onApply }: LevelSuggestionProps) {
  const { t } = useTranslation('forecasts');
  const forecast = useGetProductForecastQuery(product.id).currentData;
  const levels = forecast?.suggested_levels;
  if (!levels) return null;

  return (
    <Notice
      icon="insights"
      title={t('levels.title', { min: levels.min_level, max: levels.max_level })}
      message={t('levels.explanation', {
        used: formatQuantityWithUnit(forecast.used_quantity, product.unit),
        usageDays: forecast.usage_days,
        minDays: levels.min_coverage_days,
        maxDays: levels.max_coverage_days,
      })}
    >
      <AppButton
        variant="text"
        icon="check"
        label={t('levels.apply')}
        onPress={() => onApply(levels)}
      />
    </Notice>
  );
}
