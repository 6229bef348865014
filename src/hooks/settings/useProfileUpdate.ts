import { t } from 'i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { ProfileUpdate } from '@/models/session';
import { useUpdateProfileMutation } from '@/services/entities/profile';

export function useProfileUpdate(onSaved?: () => void) {
  const [updateProfile] = useUpdateProfileMutation();

  return useWrite({
    send: (update: ProfileUpdate) => updateProfile(update).unwrap(),
    onSuccess({ language }) {
      // The update may have changed the language, which the app applies on its next render.
      showToast({ message: t('saved', { ns: 'settings', lng: language }) });
      onSaved?.();
    },
  });
}
