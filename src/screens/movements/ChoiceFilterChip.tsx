import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { Chip } from '@/components/form/Chip';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import type { SelectOption } from '@/components/form/SelectInput';

interface ChoiceFilterChipProps<Value extends string> {
  label: string;
  options: SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet with "All" and `options`. */
export function ChoiceFilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue: Value | undefined) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        selected={Boolean(value)}
        trailingIcon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <ChoiceRow
            label={t('lists.all')}
            checked={!value}
            onPress={() => selectValue(undefined)}
          />
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              label={option.label}
              checked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
