import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { useProfile } from '@/hooks/session/useProfile';
import { requiredTextRule } from '@/utils/validation';

import { useProfileUpdate } from './useProfileUpdate';

export const MAX_WARNING_DAYS = 365;

const nameSchema = object({ display_name: requiredTextRule(200) });

const expiryWarningSchema = object({
  days: string()
    .trim()
    .defined()
    .test(
      'range',
      () => t('expiryWarning.invalid', { ns: 'settings', max: MAX_WARNING_DAYS }),
      (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_WARNING_DAYS,
    ),
});

export function useDisplayNameForm(onSaved: () => void) {
  const { display_name } = useProfile();
  const update = useProfileUpdate(onSaved);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameSchema),
    defaultValues: { display_name },
  });

  return { control, submit: handleSubmit(update.submit), isPending: update.isPending };
}

export function useExpiryWarningForm(onSaved: () => void) {
  const { expiry_warning_days } = useProfile();
  const update = useProfileUpdate(onSaved);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(expiryWarningSchema),
    defaultValues: { days: String(expiry_warning_days) },
  });
  const submit = handleSubmit(({ days }) => update.submit({ expiry_warning_days: Number(days) }));

  return { control, submit, isPending: update.isPending };
}
