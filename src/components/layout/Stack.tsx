import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/styles/tokens';

export interface StackProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...viewProps }: StackProps) {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  const layout = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...viewProps} />;
}
