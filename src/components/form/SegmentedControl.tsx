import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { createStyles, useTheme, type Tone } from '@/styles/theme';
import { radii, sizes, spacing } from '@/styles/tokens';

interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface SegmentedControlProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Dark in both themes, for use over the camera. */
  overCamera?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  overCamera,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, overCamera && styles.cameraTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected || overCamera ? 'onSolid' : 'text';
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: tones[option.tone ?? 'primary'].solid },
              ]}
            >
              {option.icon && <AppIcon name={option.icon} size={18} color={color} />}
              <AppText variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  cameraTrack: { backgroundColor: colors.cameraControl },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
}));
