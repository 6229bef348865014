import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/data/EmptyState';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { SearchField } from '@/components/form/SearchField';
import { spacing } from '@/styles/tokens';

import { formatTimeZone, searchTimeZones } from './timeZones';

interface TimeZoneSheetProps {
  value: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, onSelect, onClose }: TimeZoneSheetProps) {
  const { t } = useTranslation('settings');
  const [search, setSearch] = useState('');

  return (
    <BottomSheet
      fullHeight
      scrollable={false}
      title={t('centers.timeZone')}
      subtitle={formatTimeZone(value)}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={search}
          onChangeText={setSearch}
          placeholder={t('centers.searchTimeZones')}
        />
      </View>
      <FlatList
        data={searchTimeZones(search)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, description } }) => (
          <ChoiceRow
            label={formatTimeZone(id)}
            description={description}
            checked={id === value}
            onPress={() => onSelect(id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('lists.noMatches')}
            message={t('centers.noTimeZoneHint')}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
