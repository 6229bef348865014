import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlledInput';
import { ExpiryInput, type ExpiryInputProps } from './ExpiryInput';

export function ControlledExpiryInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlProps<Values, Output> & Partial<ExpiryInputProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ExpiryInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
