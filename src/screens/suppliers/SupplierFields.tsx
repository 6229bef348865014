import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledInput } from '@/components/form/ControlledInput';
import type { SupplierValues } from '@/hooks/suppliers/useSupplierForm';

export function SupplierFields({ form }: { form: UseFormReturn<SupplierValues> }) {
  const { t } = useTranslation('suppliers');
  const { control, setFocus } = form;
  const chainTo = (name: keyof SupplierValues) =>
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
        {...chainTo('tax_id')}
      />
      <ControlledInput
        control={control}
        name="tax_id"
        label={t('fields.taxId')}
        placeholder={t('inputs.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...chainTo('email')}
      />
      <ControlledInput
        control={control}
        name="email"
        label={t('fields.email')}
        hint={t('fields.emailHint')}
        icon="mail-outline"
        placeholder={t('inputs.optional')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        {...chainTo('phone')}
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
