import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledInput } from '@/components/form/ControlledInput';
import { Row } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import type { ProductFormValues } from '@/hooks/products/productForm';
import type { Product } from '@/models/products';

import { fieldStyles } from './fieldStyles';
import { UnitSelect } from './UnitSelect';

interface IdentityFieldsProps {
  control: Control<ProductFormValues>;
  product: Product | undefined;
}

export function IdentityFields({ control, product }: IdentityFieldsProps) {
  const { t } = useTranslation('products');
  return (
    <Card gap="md">
      <ControlledInput
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={!product}
      />
      <Row gap="md" align="flex-start">
        <ControlledInput
          control={control}
          name="sku"
          label={t('fields.sku')}
          placeholder={t('editor.skuPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={fieldStyles.column}
        />
        <UnitSelect control={control} product={product} containerStyle={fieldStyles.column} />
      </Row>
    </Card>
  );
}
