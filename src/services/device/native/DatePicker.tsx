import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import type { DatePickerProps } from '@/components/ComponentContext';
import { BottomSheet } from '@/components/dialogs/BottomSheet';

/** Converts in local time: through UTC, a date could move by a day. */
function formatLocalDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

function DatePickerDialog({ value, onSelect, onDismiss }: DatePickerProps) {
  // A change of any prop would reset the open dialog to its initial date.
  const [dialog] = useState(() => (
    <DateTimePicker
      value={dayjs(value).toDate()}
      onValueChange={(_event, date) => onSelect(formatLocalDate(date))}
      onDismiss={onDismiss}
    />
  ));
  return dialog;
}

/** iOS reports every turn of a wheel, so the date is selected by a button. */
function DatePickerSheet({ value, onSelect, onDismiss }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => dayjs(value).toDate());

  return (
    <BottomSheet
      title={t('inputs.pickDate')}
      scrollable={false}
      onClose={onDismiss}
      footer={
        <AppButton label={t('actions.done')} onPress={() => onSelect(formatLocalDate(date))} />
      }
    >
      <DateTimePicker
        display="spinner"
        locale={i18n.language}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.wheels}
      />
    </BottomSheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
