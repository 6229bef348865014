import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/hooks/session/useProfile';
import { MIN_PASSWORD_LENGTH, usePasswordForm } from '@/hooks/settings/usePasswordForm';
import type { ScreenProps } from '@/navigation/types';
import { PasswordInput } from '@/screens/auth/PasswordInput';

import { SaveFooter } from './SaveFooter';

export function PasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('settings');
  const { email } = useProfile();
  const { control, setFocus, submit, isPending, guardModal } = usePasswordForm();

  return (
    <PageLayout
      scrollable
      title={t('password.title')}
      subtitle={email}
      footer={<SaveFooter isPending={isPending} onSave={submit} onCancel={navigation.goBack} />}
    >
      <PasswordInput
        control={control}
        name="current_password"
        label={t('password.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('new_password')}
      />
      <PasswordInput
        control={control}
        name="new_password"
        label={t('password.new')}
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordInput
        control={control}
        name="confirmation"
        label={t('password.confirmation')}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <Notice message={t('password.otherDevices')} />
      {guardModal}
    </PageLayout>
  );
}
