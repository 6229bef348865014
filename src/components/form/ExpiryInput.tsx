import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { ComponentContext, useToday } from '@/components/ComponentContext';
import { formatCalendarDate, isCalendarDate } from '@/utils/dates';
import { parseTypedDate } from '@/utils/typedDates';

import type { FieldProps } from './FieldFrame';
import { LabeledInput } from './LabeledInput';

export interface ExpiryInputProps extends Partial<FieldProps> {
  /** "YYYY-MM-DD", "" when empty, or typed text that is not a date, which `expiryRule` rejects. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

function convertTypedText(text: string): string {
  return parseTypedDate(text) ?? text.trim();
}

/** A date that is typed, such as 04/29, or picked from the calendar. */
export function ExpiryInput({
  value,
  onChange,
  label,
  hint,
  placeholder,
  ...fieldProps
}: ExpiryInputProps) {
  const { t } = useTranslation();
  const { DatePicker } = use(ComponentContext);
  const today = useToday();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const isDate = isCalendarDate(value);
  const valueText = isDate ? formatCalendarDate(value) : value;
  // A scan can replace `value` while the field has the focus.
  const isTyping = typedText !== null && convertTypedText(typedText) === value;

  return (
    <>
      <LabeledInput
        label={label ?? t('inputs.expiry')}
        placeholder={placeholder ?? t('inputs.expiryPlaceholder')}
        hint={isTyping && isDate ? valueText : hint}
        value={isTyping ? typedText : valueText}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'}
        autoCorrect={false}
        selectTextOnFocus
        onBlur={() => setTypedText(null)}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(convertTypedText(text));
        }}
        trailing={
          !fieldProps.readOnly && (
            <IconButton
              icon="event"
              color="primary"
              label={t('inputs.pickDate')}
              onPress={() => setIsPicking(true)}
            />
          )
        }
        {...fieldProps}
      />
      {isPicking && (
        <DatePicker
          value={isDate ? value : today}
          onDismiss={() => setIsPicking(false)}
          onSelect={(date) => {
            setIsPicking(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
