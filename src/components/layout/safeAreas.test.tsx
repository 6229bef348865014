import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { showToast, ToastHost } from '@/components/dialogs/toast';

import { PageLayout } from './PageLayout';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const FOOTER = <Text>Save</Text>;

function renderWithInsets(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

/** Adds up a style property over the views around `text`. */
function sumStyleAround(text, property) {
  let sum = 0;
  for (let node = screen.getByText(text); node; node = node.parent) {
    if (typeof node.type === 'string') sum += StyleSheet.flatten(node.props.style)?.[property] ?? 0;
  }
  return sum;
}

describe.each([true, false])('a page (scrollable: %s)', (scrollable) => {
  beforeEach(() => {
    renderWithInsets(
      <PageLayout header={<Text>Title</Text>} footer={FOOTER} scrollable={scrollable} />,
    );
  });

  it('starts below the status bar', () => {
    expect(sumStyleAround('Title', 'paddingTop')).toBeGreaterThanOrEqual(INSETS.top);
  });

  it('keeps its footer above the home indicator', () => {
    expect(sumStyleAround('Save', 'paddingBottom')).toBeGreaterThan(INSETS.bottom);
  });
});

describe('a sheet', () => {
  beforeEach(() => renderWithInsets(<BottomSheet title="Title" fullHeight footer={FOOTER} />));

  it('starts below the status bar', () => {
    expect(sumStyleAround('Title', 'paddingTop')).toBeGreaterThan(INSETS.top);
  });

  it('keeps its footer above the home indicator', () => {
    expect(sumStyleAround('Save', 'paddingBottom')).toBeGreaterThan(INSETS.bottom);
  });
});

it('moves a toast below the status bar while the keyboard is open', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
  renderWithInsets(<ToastHost />);

  act(() => showToast({ message: 'Not saved' }));

  expect(sumStyleAround('Not saved', 'top')).toBeGreaterThan(INSETS.top);
});
