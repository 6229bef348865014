import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/buttons/AddButton';
import { RecordList } from '@/components/data/RecordList';
import { FilterChips } from '@/components/form/FilterChips';
import { SearchField } from '@/components/form/SearchField';
import { PageLayout } from '@/components/layout/PageLayout';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { DeliveryNoteStatus } from '@/models/deliveryNotes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsTab } from '@/navigation/useIsTab';
import { TabHeader } from '@/screens/shared/TabHeader';
import { flattenPages } from '@/services/core/pagination';
import { useGetDeliveryNotesInfiniteQuery } from '@/services/entities/deliveryNotes';

import { ExpectedDeliveries } from './list/ExpectedDeliveries';
import { NoteCard } from './list/NoteCard';

const FILTERS = ['all', 'pending', 'verified', 'rejected'] as const;

interface DeliveryNotesScreenProps {
  route: { params?: { status?: DeliveryNoteStatus } };
}

export function DeliveryNotesScreen({ route }: DeliveryNotesScreenProps) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const isTab = useIsTab();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(route.params?.status ?? 'all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useGetDeliveryNotesInfiniteQuery({
    status: filter === 'all' ? undefined : filter,
    search,
  });
  const notes = query.currentData && flattenPages(query.currentData);
  const isFiltered = search !== undefined || filter === 'verified' || filter === 'rejected';
  const hasNotes = Boolean(notes?.length);
  // Home's tile counts the pending notes, so they come before the orders that have none yet.
  const showsNotesFirst = filter === 'pending' && hasNotes && !isFiltered && !query.hasNextPage;
  const expectedDeliveries =
    notes && !isFiltered ? (
      <ExpectedDeliveries notes={notes} precedesNotes={hasNotes && !showsNotesFirst} />
    ) : null;
  const emptyTexts = filter === 'pending' ? 'list.nonePending' : 'list.empty';
  const newNoteAction = {
    label: t('newNote'),
    onPress: () => navigation.navigate('NewDeliveryNote'),
  };

  function clearFilters() {
    setFilter('all');
    setSearchText('');
  }

  return (
    <PageLayout
      title={t('title')}
      subtitle={center.name}
      header={isTab ? <TabHeader title={t('title')} /> : undefined}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('list.search')}
          />
          <FilterChips
            options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <RecordList
        items={notes}
        query={query}
        {...(showsNotesFirst
          ? { ListFooterComponent: expectedDeliveries }
          : { header: expectedDeliveries })}
        renderItem={({ item }) => <NoteCard note={item} />}
        empty={{
          icon: 'receipt-long',
          title: t(`${emptyTexts}.title`),
          message: t(`${emptyTexts}.message`),
          action: { ...newNoteAction, icon: 'add' },
        }}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
      />
      {(notes?.length !== 0 || isFiltered) && <AddButton {...newNoteAction} />}
    </PageLayout>
  );
}
