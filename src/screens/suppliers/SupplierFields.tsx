import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledInput } from '@/components/form/ControlledInput';
import type { SupplierValues } from '@/hooks/suppliers/useSupplierForm';

interface SupplierFieldsProps {
  form: UseFormReturn<SupplierValues>;
  focusedField?: 'name' | 'email';
}

export function SupplierFields({ form, focusedField }: SupplierFieldsProps) {
  const { t } = useTranslation('suppliers');
  const { control, setFocus } = form;
  const buildNextFieldProps = (name: keyof SupplierValues) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    }) as const;
  return (
    <>
      <ControlledInput
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoFocus={focusedField === 'name'}
        {...buildNextFieldProps('tax_id')}
      />
      <ControlledInput
        control={control}
        name="tax_id"
        label={t('fields.taxId')}
        placeholder={t('inputs.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...buildNextFieldProps('email')}
      />
      <ControlledInput
        control={control}
        name="email"
        label={t('fields.email')}
        hint={t('fields.emailHint')}
        icon="mail-outline"
        placeholder={t('inputs.optional')}
        keyboardType="email-address"
        autoFocus={focusedField === 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        {...buildNextFieldProps('phone')}
      />
      <ControlledInput
        control={control}
        name="phone"
        label={t('fields.phone')}
        icon="call"
        placeholder={t('inputs.optional')}
        keyboardType="phone-pad"
      />
    </>
  );
}
