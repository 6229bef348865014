import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { FocusScrollView } from './FocusScrollView';

/** Focuses an input that is 48 dp high at `inputTop`, then shrinks the view to 200 dp. */
function openKeyboard({ inputTop }) {
  const ref = createRef();
  render(<FocusScrollView ref={ref} testID="scroll" />);
  screen.getByTestId('scroll').props.innerViewRef.current = {};
  ref.current.scrollTo.mockClear();
  const target = { measureLayout: (_content, onMeasure) => onMeasure(0, inputTop, 300, 48) };

  fireEvent(screen.getByTestId('scroll'), 'focus', { target, stopPropagation() {} });
  fireEvent(screen.getByTestId('scroll'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  return ref.current.scrollTo;
}

it('scrolls to a focused input that the keyboard would cover', () => {
  expect(openKeyboard({ inputTop: 400 })).toHaveBeenCalledWith({ y: 280, animated: false });
});

it('does not scroll if the focused input stays visible', () => {
  expect(openKeyboard({ inputTop: 100 })).not.toHaveBeenCalled();
});
