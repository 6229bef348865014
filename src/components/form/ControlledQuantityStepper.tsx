import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlledInput';
import { QuantityStepper, type QuantityStepperProps } from './QuantityStepper';

export function ControlledQuantityStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlProps<Values, Output> & Partial<QuantityStepperProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <QuantityStepper
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
