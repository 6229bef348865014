import { useMemo } from 'react';

import type { ComponentContextValue } from '@/components/ComponentContext';
import { useDevice } from '@/services/dependencies';
import { useAppSelector } from '@/store/hooks';
import { selectActiveCenter } from '@/store/sessionSlice';

import { useIsOnline } from './useIsOnline';

export function useComponentContextValue(): ComponentContextValue {
  const { DatePicker } = useDevice();
  const isOnline = useIsOnline();
  const timeZone = useAppSelector((state) => selectActiveCenter(state)?.time_zone ?? 'UTC');
  // While online the timestamp changes with every response, and nothing shows it.
  const dataTimestamp = useAppSelector((state) =>
    isOnline ? null : state.connection.dataTimestamp,
  );

  return useMemo(
    () => ({ offline: isOnline ? null : { dataTimestamp }, timeZone, DatePicker }),
    [isOnline, dataTimestamp, timeZone, DatePicker],
  );
}
