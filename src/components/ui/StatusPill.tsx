import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface StatusPillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusPill({ label, icon, tone }: StatusPillProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppIcon name={icon} size={14} color={tone} />
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
