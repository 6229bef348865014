import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object, ref, string } from 'yup';

import { showToast } from '@/components/dialogs/toast';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useWrite } from '@/hooks/core/useWrite';
import { translateError } from '@/locales/translateError';
import type { PasswordChange } from '@/models/session';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useChangePasswordMutation } from '@/services/entities/auth';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const schema = object({
  current_password: string().required(() => t('validation.required')),
  new_password: string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, ({ min }) => t('password.tooShort', { ns: 'settings', min }))
    .max(MAX_PASSWORD_LENGTH, () => t('validation.tooLong')),
  confirmation: string()
    .defined()
    .oneOf([ref('new_password')], () => t('password.mismatch', { ns: 'settings' })),
});

export function usePasswordForm() {
  const navigation = useAppNavigation();
  const [changePassword] = useChangePasswordMutation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { current_password: '', new_password: '', confirmation: '' },
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  const save = useWrite({
    send: (body: PasswordChange) => changePassword(body).unwrap(),
    onSuccess() {
      showToast({ message: t('password.changed', { ns: 'settings' }) });
      guard.allowLeaving();
      navigation.goBack();
    },
    onError(error) {
      if (error.code !== 'incorrect_password') return false;
      setError(
        'current_password',
        { message: translateError(error, 'settings') },
        { shouldFocus: true },
      );
      return true;
    },
  });

  const submit = handleSubmit(({ current_password, new_password }) =>
    save.submit({ current_password, new_password }),
  );

  return { control, setFocus, submit, isPending: save.isPending, guardModal: guard.modal };
}
