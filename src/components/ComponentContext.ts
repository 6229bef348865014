import { createContext, use, type ComponentType } from 'react';

import { getToday, type CalendarDate } from '@/utils/dates';

export interface DatePickerProps {
  value: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface ComponentContextValue {
  /** Null while online. `dataTimestamp` is the time of the server's last response. */
  offline: { dataTimestamp: number | null } | null;
  /** The active center's time zone. */
  timeZone: string;
  /** Mounted while the user picks a date. */
  DatePicker: ComponentType<DatePickerProps>;
}

/** App state that shared components need, provided from above because they import no service. */
export const ComponentContext = createContext<ComponentContextValue>({
  offline: null,
  timeZone: 'UTC',
  DatePicker: () => null,
});

export function useTimeZone(): string {
  return use(ComponentContext).timeZone;
}

/** Returns the current date in the active center. */
export function useToday(): CalendarDate {
  return getToday(useTimeZone());
}
