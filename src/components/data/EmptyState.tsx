import { StyleSheet } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/buttons/AppButton';
import { Stack } from '@/components/layout/Stack';
import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Tone } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: AppButtonProps;
  secondaryAction?: AppButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={88} />
      <Stack gap="sm" style={styles.text}>
        <AppText variant="subtitle" align="center" role="heading">
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      <Stack gap="xs">
        {action && <AppButton style={styles.action} {...action} />}
        {secondaryAction && <AppButton variant="text" {...secondaryAction} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: spacing.xxl },
});
