import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

/** A dialog on Android and an inline calendar on iOS. Dates stay in local time, never UTC. */
export function DatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const [initialDate] = useState(() => dayjs(value).toDate());
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={initialDate}
      onValueChange={(_event, date) => onSelect(dayjs(date).format('YYYY-MM-DD'))}
      onDismiss={onDismiss}
    />
  );
}
