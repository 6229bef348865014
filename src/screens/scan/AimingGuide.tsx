import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { type CameraButtonProps, CameraLabel, CameraTextButton } from './CameraControls';
import { Viewfinder } from './Viewfinder';

export interface AimingGuideProps {
  showsInstructions: boolean;
  /** Replaces the default instruction. */
  hint?: string;
  isBusy?: boolean;
  /** Shown under the instruction. */
  action?: CameraButtonProps;
}

/** Stays in the upper half of the camera, so that neither a sheet nor a toast covers it. */
export function AimingGuide({ showsInstructions, hint, isBusy, action }: AimingGuideProps) {
  const { t } = useTranslation('scan');
  const { colors } = useTheme();
  return (
    <Stack fill gap="lg" align="center" style={styles.guide}>
      <View style={styles.topSpace} />
      <Viewfinder />
      <Stack gap="md" align="center" style={styles.instructions}>
        {showsInstructions && (
          <CameraLabel>
            {isBusy && <ActivityIndicator aria-hidden size="small" color={colors.onSolid} />}
            <AppText
              variant="small"
              color="onSolid"
              align="center"
              aria-live="polite"
              style={styles.hint}
            >
              {isBusy ? t('camera.lookingUp') : (hint ?? t('camera.hint'))}
            </AppText>
          </CameraLabel>
        )}
        {showsInstructions && action && <CameraTextButton {...action} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  guide: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  topSpace: { flex: 1 },
  instructions: { flex: 7, pointerEvents: 'box-none' },
  hint: { flexShrink: 1 },
});
