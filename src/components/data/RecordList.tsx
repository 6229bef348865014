import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { FocusScrollView } from '@/components/layout/FocusScrollView';
import { useBottomInset } from '@/components/layout/useBottomInset';
import { sizes, spacing } from '@/styles/tokens';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryPlaceholder, type QueryState } from './QueryPlaceholder';
import { SkeletonList } from './SkeletonList';
import { usePullToRefresh } from './usePullToRefresh';

const ADD_BUTTON_CLEARANCE = sizes.mainAction + spacing.xxxl;

interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface RecordListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  /** The result of a query hook or an infinite query hook. */
  query: ListQueryState;
  empty: EmptyStateProps;
  /** A search or filter is active, so an empty list reads "No matches". */
  isFiltered?: boolean;
  onClearFilters?: () => void;
  header?: ReactElement | null;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with its loading, error, empty and no-matches states. Keys default to `id`. */
export function RecordList<Item>({
  items,
  query,
  empty,
  isFiltered,
  onClearFilters,
  header,
  ...listProps
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomInset() + (items?.length ? ADD_BUTTON_CLEARANCE : spacing.lg);

  const noMatches: EmptyStateProps = {
    icon: 'search-off',
    title: t('lists.noMatches'),
    message: t('lists.noMatchesHint'),
    action: onClearFilters && {
      label: t('lists.clearFilters'),
      variant: 'tinted',
      onPress: onClearFilters,
    },
  };
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  };
  const nextPagePlaceholder =
    query.error && !query.isFetching ? (
      <AppButton variant="text" icon="refresh" label={t('actions.retry')} onPress={loadNextPage} />
    ) : (
      <SkeletonList rowCount={1} />
    );

  return (
    <FlatList
      data={items}
      refreshControl={refreshControl}
      onEndReached={query.error ? undefined : loadNextPage}
      windowSize={7}
      renderScrollComponent={(scrollProps) => <FocusScrollView {...scrollProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        items ? (
          <EmptyState {...(isFiltered ? noMatches : empty)} />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      ListFooterComponent={items && query.hasNextPage ? nextPagePlaceholder : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
