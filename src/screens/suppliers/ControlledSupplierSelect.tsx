import { type FieldValues, useController } from 'react-hook-form';

import type { ControlProps } from '@/components/form/ControlledInput';

import { SupplierSelect } from './SupplierSelect';

export function ControlledSupplierSelect<Values extends FieldValues, Output>({
  control,
  name,
}: ControlProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SupplierSelect
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
