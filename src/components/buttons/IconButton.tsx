import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import type { ContentColor } from '@/styles/theme';
import { opacities, radii, sizes } from '@/styles/tokens';

import { AppPressable } from './AppPressable';

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  color?: ContentColor;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, disabled, style }: IconButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <AppIcon name={icon} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: opacities.disabled },
});
