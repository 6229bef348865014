import { act, render, screen } from '@testing-library/react-native';

import { BottomSheet } from './BottomSheet';
import { showToast, ToastHost } from './toast';

function Page({ isSheetOpen }) {
  return (
    <>
      <ToastHost />
      <BottomSheet visible={isSheetOpen} title="Exit" onClose={jest.fn()} />
    </>
  );
}

it('shows a toast once while a sheet is open', () => {
  render(<Page isSheetOpen />);

  act(() => showToast({ message: 'Saved' }));

  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
});

it('keeps a toast when the sheet that showed it closes', () => {
  render(<Page isSheetOpen />);
  act(() => showToast({ message: 'Saved' }));

  screen.rerender(<Page isSheetOpen={false} />);

  expect(screen.getByText('Saved')).toBeVisible();
});

it.each([
  ['a plain toast', undefined, 4000],
  ['a toast with an action', { label: 'Undo', onPress: jest.fn() }, 10000],
])('hides %s after its duration', (_name, action, duration) => {
  render(<Page isSheetOpen={false} />);
  act(() => showToast({ message: 'Saved', action }));

  act(() => jest.advanceTimersByTime(duration - 1));
  expect(screen.getByText('Saved')).toBeVisible();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});
