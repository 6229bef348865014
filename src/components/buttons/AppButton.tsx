import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useContentColor, useTheme, type Tone } from '@/styles/theme';
import { radii, sizes, spacing } from '@/styles/tokens';

import { AppPressable } from './AppPressable';

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'dashed' | 'text';
  tone?: Tone;
  /** `large` is 56 dp high, for main actions; `medium` is 48 dp. */
  size?: 'large' | 'medium';
  icon?: IconName;
  iconPosition?: 'start' | 'end';
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  size = variant === 'solid' || variant === 'tinted' ? 'large' : 'medium',
  icon,
  iconPosition = 'start',
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: AppButtonProps) {
  const toneColors = useTheme().tones[disabled ? 'neutral' : tone];
  const enabledColor = variant === 'solid' ? 'onSolid' : tone;
  const color = disabled ? 'secondary' : enabledColor;
  const spinnerColor = useContentColor(color);
  const variantStyles = {
    solid: { backgroundColor: disabled ? toneColors.background : toneColors.solid },
    tinted: { backgroundColor: toneColors.background },
    dashed: [styles.dashed, { borderColor: toneColors.foreground }],
    text: styles.text,
  };
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      accessibilityHint={accessibilityHint}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variantStyles[variant],
        iconPosition === 'end' && styles.reversed,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!loading && icon && (
        <AppIcon name={icon} size={variant === 'text' ? 18 : 22} color={color} />
      )}
      <AppText
        variant={variant === 'text' ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  large: { minHeight: sizes.mainAction },
  medium: { minHeight: sizes.touchTarget },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  text: { gap: spacing.xs, paddingHorizontal: 0 },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
