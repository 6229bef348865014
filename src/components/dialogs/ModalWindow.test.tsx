import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { ModalWindow } from './ModalWindow';
import { hasOpenForm } from './openForms';

function renderWindow(children = <Text>Content</Text>) {
  const onClose = jest.fn();
  render(<ModalWindow onClose={onClose}>{children}</ModalWindow>);
  return { onClose };
}

it("closes on Android's back button and on VoiceOver's escape gesture", () => {
  const { onClose } = renderWindow();

  fireEvent(
    screen.getByText('Content'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('uses a native modal on Android only', () => {
  renderWindow();

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

it('shows a nested window that mounts together with its parent', () => {
  renderWindow(
    <ModalWindow onClose={jest.fn()}>
      <Text>Nested</Text>
    </ModalWindow>,
  );

  expect(screen.getByText('Nested')).toBeOnTheScreen();
});

it('counts as an open form until it closes', () => {
  renderWindow();
  const wasOpen = hasOpenForm();

  screen.unmount();

  expect([wasOpen, hasOpenForm()]).toEqual([true, false]);
});
