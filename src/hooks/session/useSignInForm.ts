import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { type ApiError, toApiError } from '@/services/core/apiError';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessionStatus } from '@/store/sessionSlice';
import { signIn } from '@/store/sessionThunks';
import { requiredTextRule } from '@/utils/validation';

const schema = object({
  email: requiredTextRule(254),
  password: string().required(() => t('validation.required')),
});

export function useSignInForm() {
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector(selectSessionStatus) === 'expired';
  const [error, setError] = useState<ApiError | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit(async (credentials) => {
    try {
      await dispatch(signIn(credentials));
    } catch (thrown) {
      setError(toApiError(thrown));
    }
  });

  return { control, setFocus, submit, error, hasSessionExpired, isPending: formState.isSubmitting };
}
