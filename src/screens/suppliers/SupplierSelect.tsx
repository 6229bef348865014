import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { SelectInput } from '@/components/form/SelectInput';
import { Stack } from '@/components/layout/Stack';
import { useRole } from '@/hooks/session/useRole';
import { useGetSuppliersQuery } from '@/services/entities/suppliers';

import { SupplierSheet } from './SupplierSheet';

interface SupplierSelectProps {
  /** A supplier id, or "" for none. */
  value: string;
  onChange: (supplierId: string) => void;
  label?: string;
  /** Offers "No supplier". */
  optional?: boolean;
  readOnly?: boolean;
  error?: string;
}

/** While no supplier is chosen, a manager can add one without leaving the form. */
export function SupplierSelect({ label, optional, error, ...selectProps }: SupplierSelectProps) {
  const { t } = useTranslation('suppliers');
  const { canManage } = useRole();
  const { data: suppliers, isError, refetch } = useGetSuppliersQuery();
  const [isAdding, setIsAdding] = useState(false);

  const options = suppliers?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const hasLoadFailed = isError && !suppliers;
  const canAdd = canManage && suppliers && !selectProps.readOnly && !selectProps.value;
  const needsManager = !canManage && !optional && suppliers?.length === 0;

  return (
    <Stack gap="none">
      <SelectInput
        label={label ?? t('select.label')}
        placeholder={t(suppliers || isError ? 'select.placeholder' : 'lists.loading')}
        options={optional ? [{ value: '', label: t('select.none') }, ...options] : options}
        hint={needsManager ? t('empty.staffMessage') : undefined}
        error={hasLoadFailed ? t('select.loadFailed') : error}
        {...selectProps}
      />
      {hasLoadFailed && (
        <AppButton
          variant="text"
          icon="refresh"
          label={t('actions.retry')}
          style={styles.action}
          onPress={refetch}
        />
      )}
      {canAdd && (
        <AppButton
          variant="text"
          icon="add"
          label={t('new')}
          style={styles.action}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <SupplierSheet
          focusedField="name"
          onClose={() => setIsAdding(false)}
          onSaved={(supplier) => {
            setIsAdding(false);
            selectProps.onChange(supplier.id);
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start' },
});
