import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { BottomSheet } from '@/components/dialogs/BottomSheet';

import type { DatePickerProps } from '../types';

/** A dialog on Android, and wheels in a sheet on iOS. Dates stay in local time, never UTC. */
export function DatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => dayjs(value).toDate());
  const selectDate = (selectedDate: Date) => onSelect(dayjs(selectedDate).format('YYYY-MM-DD'));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_event, selectedDate) => selectDate(selectedDate)}
        onDismiss={onDismiss}
      />
    );
  }

  // iOS reports every turn of a wheel, so the date is selected by the button.
  return (
    <BottomSheet
      title={t('inputs.pickDate')}
      scrollable={false}
      onClose={onDismiss}
      footer={<AppButton label={t('actions.done')} onPress={() => selectDate(date)} />}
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

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
