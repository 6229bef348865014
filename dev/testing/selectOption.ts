import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `value` in the `SelectInput` named `label`. On iOS that opens and closes its sheet. */
export async function selectOption(user, label, value) {
  if (Platform.OS === 'ios') await user.press(screen.getByRole('button', { name: label }));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  fireEvent(picker, 'valueChange', value);
  if (Platform.OS === 'ios') await user.press(screen.getByRole('button', { name: 'Done' }));
}
