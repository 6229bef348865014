import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SelectInput } from '@/components/form/SelectInput';
import type { ProductFormValues } from '@/hooks/products/productForm';
import type { Product } from '@/models/products';
import { formatUnit, unitCodes } from '@/utils/units';

interface UnitSelectProps {
  control: Control<ProductFormValues>;
  product: Product | undefined;
  containerStyle: StyleProp<ViewStyle>;
}

export function UnitSelect({ control, product, containerStyle }: UnitSelectProps) {
  const { t } = useTranslation('products');
  const { field, fieldState } = useController({ control, name: 'unit' });
  // An imported product can have a unit that is not one of the codes.
  const units = new Set<string>([...unitCodes, product?.unit ?? field.value]);
  return (
    <SelectInput
      label={t('fields.unit')}
      value={field.value}
      options={[...units].map((unit) => ({ value: unit, label: formatUnit(unit) }))}
      onChange={field.onChange}
      readOnly={product?.has_movements}
      hint={product?.has_movements ? t('editor.unitLocked') : undefined}
      error={fieldState.error?.message}
      containerStyle={containerStyle}
    />
  );
}
