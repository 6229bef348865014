import type { DatePickerProps } from '@/components/ComponentContext';

export function BrowserDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      onChange={({ target }) => target.value && onSelect(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={{ margin: 8, padding: 12, fontSize: 16 }}
    />
  );
}
