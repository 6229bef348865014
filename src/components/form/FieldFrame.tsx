import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { radii, sizes } from '@/styles/tokens';

import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  readOnly?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and message around an input. */
export function FieldFrame({
  label,
  hint,
  error,
  readOnly,
  containerStyle,
  isFocused,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={containerStyle}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          readOnly && styles.readOnly,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surfaceMuted, boxShadow: 'none' },
  invalid: {
    borderColor: tones.danger.foreground,
    boxShadow: `0 0 0 1px ${tones.danger.foreground}`,
  },
}));
