import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/styles/tokens';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the button role and the app's pressed state. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
      {...pressableProps}
    />
  );
}
