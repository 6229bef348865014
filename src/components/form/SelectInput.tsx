import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { AppPressable } from '@/components/buttons/AppPressable';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { Row } from '@/components/layout/Row';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
}

interface SelectInputProps<Value extends string> extends FieldProps {
  /** A value that is not in `options` shows `placeholder`. */
  value: Value | '';
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** On iOS the picker is a wheel in a sheet; on Android it lies over the field and opens a dialog. */
export function SelectInput<Value extends string>({
  value,
  options,
  onChange,
  placeholder,
  ...fieldProps
}: SelectInputProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label, readOnly } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('inputs.choose');
  const usesWheel = Platform.OS === 'ios';
  const closeWheel = () => setIsWheelOpen(false);

  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={label}
      prompt={label}
      enabled={!readOnly}
      selectedValue={selectedOption ? value : ''}
      onValueChange={(nextValue) => {
        const option = options.find((candidate) => candidate.value === nextValue);
        if (option) onChange(option.value);
      }}
      style={!usesWheel && styles.overlay}
      itemStyle={usesWheel ? styles.wheelItem : undefined}
    >
      {!selectedOption && <Picker.Item value="" label={text} />}
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...fieldProps}>
      <Row fill aria-hidden style={styles.value}>
        <AppText fill numberOfLines={1} color={selectedOption && !readOnly ? 'text' : 'secondary'}>
          {text}
        </AppText>
        <AppIcon
          name={readOnly ? 'lock-outline' : 'expand-more'}
          size={readOnly ? 18 : 24}
          color="secondary"
        />
      </Row>
      {usesWheel ? (
        <>
          <AppPressable
            aria-label={label}
            aria-valuetext={text}
            disabled={readOnly}
            onPress={() => setIsWheelOpen(true)}
            style={StyleSheet.absoluteFill}
          />
          <BottomSheet
            visible={isWheelOpen}
            title={label}
            scrollable={false}
            onClose={closeWheel}
            footer={<AppButton label={t('actions.done')} onPress={closeWheel} />}
          >
            {picker}
          </BottomSheet>
        </>
      ) : (
        picker
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  value: { paddingHorizontal: spacing.md },
  // Not 0: screen readers skip a fully transparent view.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.011 },
  wheelItem: { color: colors.text },
}));
