import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Stack } from '@/components/layout/Stack';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/styles/theme';
import { sizes, spacing } from '@/styles/tokens';

import { SignInForm } from './SignInForm';

/** Keeps the submit button above the keyboard while the password is typed. */
const KEYBOARD_OFFSET = sizes.mainAction + 2 * spacing.xxl;

export function SignInScreen() {
  const { t } = useTranslation('session');
  const { colors, tones } = useTheme();

  return (
    <LinearGradient
      colors={[tones.primary.background, colors.page]}
      locations={[0, 0.5]}
      style={styles.fill}
    >
      <SafeAreaView style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <Stack gap="xxl" style={styles.content}>
            <Stack gap="xs" align="center">
              <AppLogo size={80} />
              <AppText variant="display" role="heading" style={styles.name}>
                Lotwise
              </AppText>
              <AppText color="secondary" align="center">
                {t('signIn.tagline')}
              </AppText>
            </Stack>
            <SignInForm />
            <AppText variant="small" color="secondary" align="center">
              {t('signIn.accessNote')}
            </AppText>
          </Stack>
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { alignSelf: 'center', width: '100%', maxWidth: 460, padding: spacing.xl },
  name: { marginTop: spacing.sm },
});
