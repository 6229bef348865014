import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { ComponentContext } from '@/components/ComponentContext';
import { translateError } from '@/locales/translateError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Stands in for data that failed to load and is not cached. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const { offline } = use(ComponentContext);
  return (
    <EmptyState
      icon={offline ? 'cloud-off' : 'error-outline'}
      tone={offline ? 'neutral' : 'danger'}
      title={t(offline ? 'lists.unavailableOffline' : 'lists.loadFailed')}
      message={offline ? t('lists.unavailableOfflineHint') : translateError(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', variant: 'tinted', onPress: onRetry }}
    />
  );
}
