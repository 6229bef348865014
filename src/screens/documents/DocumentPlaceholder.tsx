import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { QueryPlaceholder, type QueryState } from '@/components/data/QueryPlaceholder';
import { PageLayout } from '@/components/layout/PageLayout';
import { translateError } from '@/locales/translateError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toApiError } from '@/services/core/apiError';

export function isNotFound({ error }: QueryState): boolean {
  return toApiError(error).status === 404;
}

interface DocumentPlaceholderProps {
  title: string;
  query: QueryState;
}

/** The page of a document that is loading, failed to load or was deleted. */
export function DocumentPlaceholder({ title, query }: DocumentPlaceholderProps) {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  return (
    <PageLayout scrollable title={title}>
      {isNotFound(query) ? (
        <EmptyState
          icon="search-off"
          tone="neutral"
          title={translateError(query.error)}
          message={t('deletedHint')}
          action={{ label: t('goBack'), variant: 'tinted', onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder query={query} rowCount={3} />
      )}
    </PageLayout>
  );
}
