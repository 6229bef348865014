import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledInput } from '@/components/form/ControlledInput';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { ProductFormValues } from '@/hooks/products/productForm';
import { useRole } from '@/hooks/session/useRole';
import type { SuggestedLevels } from '@/models/forecasts';
import type { Product } from '@/models/products';
import { LevelSuggestion } from '@/screens/forecasts/LevelSuggestion';
import { formatQuantityInput } from '@/utils/quantities';

import { fieldStyles } from './fieldStyles';

interface LevelFieldsProps {
  form: UseFormReturn<ProductFormValues>;
  product: Product | undefined;
}

export function LevelFields({ form, product }: LevelFieldsProps) {
  const { t } = useTranslation('products');
  const { canManage } = useRole();
  const inputProps = {
    control: form.control,
    keyboardType: 'decimal-pad',
    readOnly: !canManage,
    containerStyle: fieldStyles.column,
  } as const;

  function applyLevels(levels: SuggestedLevels) {
    for (const name of ['min_level', 'max_level'] as const) {
      form.setValue(name, formatQuantityInput(levels[name]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <SectionHeading title={t('editor.levels')} />
      <Card gap="md">
        <Row gap="md" align="flex-start">
          <ControlledInput
            name="min_level"
            label={t('fields.minLevel')}
            placeholder="0"
            {...inputProps}
          />
          <ControlledInput
            name="max_level"
            label={t('fields.maxLevel')}
            placeholder={t('detail.notSet')}
            {...inputProps}
          />
        </Row>
        {canManage ? (
          <AppText variant="caption" color="secondary">
            {t('editor.levelsHint')}
          </AppText>
        ) : (
          <Notice icon="lock-outline" message={t('editor.managersOnly')} />
        )}
        {canManage && product && <LevelSuggestion product={product} onApply={applyLevels} />}
      </Card>
    </>
  );
}
