import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/styles/theme';
import { radii } from '@/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 36 }: IconCircleProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppIcon name={icon} size={Math.round(size * 0.53)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
