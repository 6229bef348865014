import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, useTheme } from '@/styles/theme';
import { fontScaleLimits, sizes, typography } from '@/styles/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={fontScaleLimits.default}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
