import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { fontScaleLimits, fontWeights, sizes, typography } from '@/styles/tokens';
import {
  addQuantities,
  compareQuantities,
  formatQuantityInput,
  parseQuantity,
  subtractQuantities,
  type Quantity,
} from '@/utils/quantities';
import { formatUnit } from '@/utils/units';

import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

const MIN_COMPACT_WIDTH = 60;
const COMPACT_DIGIT_WIDTH = 12;

export interface QuantityStepperProps {
  /** Text as typed; read it with `parseQuantity` or `quantityRule`. */
  value: string;
  onChange: (value: string) => void;
  unit?: string;
  /** Replaces the unit's name under the number. */
  caption?: string;
  /** Accessible name; "Quantity" by default. */
  label?: string;
  /** `large` spans a sheet; `compact` fits beside a line's text. */
  size?: 'large' | 'compact';
  /** Bounds of the buttons. Typed values are left to validation. */
  min?: Quantity;
  max?: Quantity;
  step?: Quantity;
  error?: string;
  disabled?: boolean;
}

export function QuantityStepper({
  value,
  onChange,
  unit = '',
  caption,
  label,
  size = 'large',
  min = '1',
  max,
  step = '1',
  error,
  disabled,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = label ?? t('inputs.quantity');
  const quantity = parseQuantity(value) ?? '0';
  const decreased = subtractQuantities(quantity, step);
  const increased = addQuantities(quantity, step);
  const isLarge = size === 'large';
  const buttonStyle = [styles.button, isLarge && styles.largeButton];
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.compact);
  const compactWidth = Math.max(MIN_COMPACT_WIDTH, value.length * COMPACT_DIGIT_WIDTH * fontScale);
  const compactStyle = [styles.compactInput, { width: compactWidth }];

  return (
    <Stack gap="xs">
      <Row gap="xs" justify="space-between">
        <IconButton
          icon="remove"
          color="primary"
          label={t('inputs.decrease', { label: name })}
          style={buttonStyle}
          disabled={disabled || compareQuantities(decreased, min) < 0}
          onPress={() => onChange(decreased)}
        />
        <Stack gap="none" align="center" fill={isLarge}>
          <AppTextInput
            aria-label={name}
            value={formatQuantityInput(value)}
            onChangeText={onChange}
            editable={!disabled}
            keyboardType="decimal-pad"
            maxLength={13}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            selectTextOnFocus
            style={[styles.input, isLarge ? styles.largeInput : compactStyle]}
          />
          <AppText
            variant="caption"
            color="secondary"
            align="center"
            style={[styles.caption, !isLarge && styles.compactCaption]}
          >
            {caption ?? formatUnit(unit, quantity)}
          </AppText>
        </Stack>
        <IconButton
          icon="add"
          color="primary"
          label={t('inputs.increase', { label: name })}
          style={buttonStyle}
          disabled={disabled || (max !== undefined && compareQuantities(increased, max) > 0)}
          onPress={() => onChange(increased)}
        />
      </Row>
      {error ? <FieldError message={error} align="center" /> : null}
    </Stack>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: { backgroundColor: tones.primary.background },
  largeButton: { width: sizes.mainAction, height: sizes.mainAction },
  input: { fontWeight: fontWeights.bold, textAlign: 'center' },
  largeInput: { width: '100%', fontSize: typography.display.fontSize },
  compactInput: { paddingBottom: 14, fontSize: typography.title.fontSize },
  caption: { pointerEvents: 'none', marginTop: -4 },
  // Drawn over the input's bottom padding, so that the input remains a full touch target.
  compactCaption: { marginTop: -18 },
}));
