import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Stack } from '@/components/layout/Stack';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { opacities, sizes, spacing } from '@/styles/tokens';

const ICONS = {
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
} as const;

interface ChoiceRowProps {
  label: string;
  description?: string;
  kind?: keyof typeof ICONS;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A radio button or a checkbox, alone or inside a `RowGroup`. */
export function ChoiceRow({
  label,
  description,
  kind = 'radio',
  checked,
  disabled,
  onPress,
}: ChoiceRowProps) {
  return (
    <AppPressable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      <AppIcon
        name={ICONS[kind][checked ? 'checked' : 'unchecked']}
        color={checked ? 'primary' : 'secondary'}
      />
      <Stack gap="none" fill>
        <AppText variant="label">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        ) : null}
      </Stack>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
});
