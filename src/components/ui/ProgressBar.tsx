import { View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/styles/theme';
import { radii } from '@/styles/tokens';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  ratio: number;
  tone?: Tone;
  /** Accessible name. Without it, the bar is hidden from screen readers. */
  label?: string;
}

export function ProgressBar({ ratio, tone = 'primary', label }: ProgressBarProps) {
  const styles = useStyles();
  const { tones, isDark } = useTheme();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  const backgroundColor = isDark ? tones[tone].foreground : tones[tone].solid;
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.round },
}));
