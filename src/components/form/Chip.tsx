import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/components/buttons/AppPressable';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { radii, sizes, spacing } from '@/styles/tokens';

interface ChipProps extends AppPressableProps {
  label: string;
  selected: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, selected, trailingIcon, ...pressableProps }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <AppPressable aria-label={label} style={styles.target} {...pressableProps}>
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={18} color={color} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.primary.background },
  label: { flexShrink: 1 },
}));
