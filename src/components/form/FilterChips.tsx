import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto further lines instead of scrolling, for a choice in a form. */
  wrap?: boolean;
}

export function FilterChips<Value>({ options, value, onChange, wrap }: FilterChipsProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      role="radio"
      aria-checked={option.value === value}
      label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return wrap ? (
    <Row wrap role="radiogroup" style={styles.wrapped}>
      {chips}
    </Row>
  ) : (
    <ChipRow role="radiogroup">{chips}</ChipRow>
  );
}

const styles = StyleSheet.create({
  wrapped: { rowGap: 0 },
});
