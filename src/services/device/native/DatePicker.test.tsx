import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function NativePicker(props) {
    return <View testID="native-picker" {...props} />;
  };
});

it('opens at local midnight of the given date', () => {
  render(<DatePicker value="2027-03-31" onSelect={jest.fn()} onDismiss={jest.fn()} />);

  expect(screen.getByTestId('native-picker').props.value).toEqual(new Date(2027, 2, 31));
});

it('selects nothing when it is dismissed', () => {
  const [onSelect, onDismiss] = [jest.fn(), jest.fn()];
  render(<DatePicker value="2027-03-31" onSelect={onSelect} onDismiss={onDismiss} />);

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else fireEvent(screen.getByTestId('native-picker'), 'dismiss');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

it('selects the local calendar date once', () => {
  const onSelect = jest.fn();
  render(<DatePicker value="2027-03-31" onSelect={onSelect} onDismiss={jest.fn()} />);

  fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, new Date(2029, 3, 30, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2029-04-30']]);
});
