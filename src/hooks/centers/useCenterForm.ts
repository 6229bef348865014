import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { showToast } from '@/components/dialogs/toast';
import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import { useWrite } from '@/hooks/core/useWrite';
import type { Center, CenterUpdate } from '@/models/session';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useUpdateCenterMutation } from '@/services/entities/centers';
import { optionalTextRule, requiredTextRule } from '@/utils/validation';

const schema = object({
  name: requiredTextRule(200),
  type: string<Center['type']>().required(),
  address: optionalTextRule(1000),
  time_zone: string().required(),
});

export function useCenterForm({ id, name, type, address, time_zone }: Center) {
  const navigation = useAppNavigation();
  const [updateCenter] = useUpdateCenterMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name, type, address, time_zone },
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  const save = useWrite({
    send: (body: CenterUpdate) => updateCenter({ centerId: id, body }).unwrap(),
    onSuccess() {
      showToast({ message: t('saved', { ns: 'settings' }) });
      guard.allowLeaving();
      navigation.goBack();
    },
  });

  return {
    control,
    submit: handleSubmit(save.submit),
    isPending: save.isPending,
    guardModal: guard.modal,
  };
}
