import { Text, type TextProps, type TextStyle } from 'react-native';

import { useContentColor, type ContentColor } from '@/styles/theme';
import { fontScaleLimits, typography, type TextVariant } from '@/styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: TextStyle['textAlign'];
  /** Takes the free width of its row. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...textProps
}: AppTextProps) {
  const textColor = useContentColor(color);
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits.default}
      style={[
        typography[variant],
        { color: textColor, textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
