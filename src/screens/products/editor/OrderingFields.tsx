import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledInput } from '@/components/form/ControlledInput';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Card } from '@/components/ui/Card';
import type { ProductFormValues } from '@/hooks/products/productForm';
import { useRole } from '@/hooks/session/useRole';
import { SupplierSelect } from '@/screens/suppliers/SupplierSelect';

import { fieldStyles } from './fieldStyles';

export function OrderingFields({ control }: { control: Control<ProductFormValues> }) {
  const { t } = useTranslation('products');
  const { canManage } = useRole();
  const { field: supplier } = useController({ control, name: 'supplier_id' });
  const inputProps = {
    control,
    placeholder: t('inputs.optional'),
    containerStyle: fieldStyles.column,
  };
  return (
    <>
      <SectionHeading title={t('editor.ordering')} />
      <Card gap="md">
        <SupplierSelect
          optional
          label={t('fields.supplier')}
          value={supplier.value}
          onChange={supplier.onChange}
          readOnly={!canManage}
        />
        <Row gap="md" align="flex-start">
          <ControlledInput
            name="supplier_sku"
            label={t('fields.supplierSku')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...inputProps}
          />
          <ControlledInput
            name="pack_size"
            label={t('fields.packSize')}
            keyboardType="decimal-pad"
            {...inputProps}
          />
        </Row>
      </Card>
    </>
  );
}
