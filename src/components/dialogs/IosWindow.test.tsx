import { act, render, screen } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView, Text } from 'react-native';

import { hideIosWindowsDuring, IosWindow } from './IosWindow';

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

function renderWindow() {
  render(
    <IosWindow>
      <Text>Attachments</Text>
    </IosWindow>,
  );
}

it('is hidden while a system picker is open', () => {
  renderWindow();

  act(() => void hideIosWindowsDuring(() => new Promise(() => {})));

  expect(screen.getByText('Attachments', { includeHiddenElements: true })).not.toBeVisible();
});

it('returns after a system picker has failed', async () => {
  renderWindow();
  const picking = () => hideIosWindowsDuring(() => Promise.reject(new Error('No camera')));

  await act(() => expect(picking()).rejects.toThrow('No camera'));

  expect(screen.getByText('Attachments')).toBeVisible();
});

it('lets a list scroll by itself inside the header of another list', () => {
  const header = (
    <IosWindow>
      <FlatList data={[]} />
    </IosWindow>
  );

  render(<FlatList data={[]} ListHeaderComponent={header} />);

  expect(screen.UNSAFE_getAllByType(ScrollView)).toHaveLength(2);
});
