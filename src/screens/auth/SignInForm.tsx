import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { ControlledInput } from '@/components/form/ControlledInput';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useSignInForm } from '@/hooks/session/useSignInForm';
import { translateError } from '@/locales/translateError';
import { isConnectionError } from '@/services/core/apiError';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/styles/tokens';

import { PasswordInput } from './PasswordInput';

export function SignInForm() {
  const { t } = useTranslation('session');
  const { control, setFocus, submit, error, hasSessionExpired, isPending } = useSignInForm();
  const canRetry = error !== null && isConnectionError(error);

  return (
    <Card gap="lg" style={styles.card}>
      {canRetry && <Notice tone="warning" icon="cloud-off" message={t('errors.network_error')} />}
      {error && !canRetry && <Notice tone="danger" message={translateError(error, 'session')} />}
      {!error && hasSessionExpired && <Notice message={t('signIn.sessionExpired')} />}
      <ControlledInput
        control={control}
        name="email"
        label={t('signIn.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordInput
        control={control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <AppButton
        label={t(canRetry ? 'actions.retry' : 'signIn.submit')}
        icon={canRetry ? 'refresh' : 'arrow-forward'}
        iconPosition="end"
        loading={isPending}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xl, borderRadius: radii.lg },
});
