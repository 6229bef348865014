import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { LabeledInput, type LabeledInputProps } from './LabeledInput';

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `LabeledInput` bound to a string field of a react-hook-form form. */
export function ControlledInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlProps<Values, Output> & LabeledInputProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <LabeledInput
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...inputProps}
        />
      )}
    />
  );
}
