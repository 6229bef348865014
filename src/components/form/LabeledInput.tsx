import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface LabeledInputProps extends FieldProps, AppTextInputProps {
  icon?: IconName;
  /** An icon button inside the outline. */
  trailing?: ReactNode;
}

export function LabeledInput({
  label,
  hint,
  error,
  readOnly,
  containerStyle,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hint, error, readOnly, containerStyle, isFocused }}>
      {icon && (
        <View style={styles.icon}>
          <AppIcon name={icon} size={22} color="secondary" />
        </View>
      )}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        editable={!readOnly}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          Boolean(trailing) && styles.beforeTrailing,
          inputProps.multiline && styles.multiline,
          readOnly && styles.readOnly,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: { flex: 1, paddingHorizontal: spacing.md },
  beforeTrailing: { paddingRight: 0 },
  multiline: { minHeight: 80, paddingVertical: spacing.md, textAlignVertical: 'top' },
  readOnly: { color: colors.textSecondary },
}));
