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

import { fieldStyles } from './fieldStyles';

export function LevelFields({ form }: { form: UseFormReturn<ProductFormValues> }) {
  const { t } = useTranslation('products');
  const { canManage } = useRole();
  const inputProps = {
    control: form.control,
    keyboardType: 'decimal-pad',
    readOnly: !canManage,
    containerStyle: fieldStyles.column,
  } as const;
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
      </Card>
    </>
  );
}
