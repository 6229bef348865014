import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/session/useIsOnline';

/**
 * Returns the `disabledReason` of an action that needs the server, or null while online.
 * `message` replaces the default text, which speaks of stock.
 */
export function useOfflineReason(message?: string): string | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (message ?? t('errors.offline'));
}
