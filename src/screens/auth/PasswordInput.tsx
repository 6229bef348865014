import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { ControlledInput, type ControlProps } from '@/components/form/ControlledInput';
import type { LabeledInputProps } from '@/components/form/LabeledInput';

export function PasswordInput<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & LabeledInputProps,
) {
  const { t } = useTranslation('session');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <ControlledInput
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          color="secondary"
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
