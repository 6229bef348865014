import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet } from 'react-native';

import { LabeledInput } from './LabeledInput';
import { QuantityStepper } from './QuantityStepper';

it("announces an input's error on iOS, where a live region does not", () => {
  render(<LabeledInput label="Name" error="Fill in this field" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Fill in this field']] : [],
  );
});

it("widens a compact stepper's input with the system's text size", () => {
  render(<QuantityStepper size="compact" value="123456" />);
  function measureWidth(fontScale) {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
    return StyleSheet.flatten(screen.getByLabelText('Quantity').props.style).width;
  }

  expect(measureWidth(1.3)).toBeCloseTo(measureWidth(1) * 1.3);
});
