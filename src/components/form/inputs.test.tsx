import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Pressable } from 'react-native';

import { ComponentContext } from '@/components/ComponentContext';

import { ExpiryInput } from './ExpiryInput';
import { QuantityStepper } from './QuantityStepper';
import { SelectInput } from './SelectInput';

function FakeDatePicker({ onSelect }) {
  return (
    <Pressable role="button" aria-label="1 June 2030" onPress={() => onSelect('2030-06-01')} />
  );
}

/** Renders `Input` with its value in state. */
function renderInput(Input, initialValue, props = {}) {
  const onChange = jest.fn();
  function StatefulInput() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <Input value={value} onChange={onChange} {...props} />;
  }
  render(
    <ComponentContext value={{ offline: null, timeZone: 'UTC', DatePicker: FakeDatePicker }}>
      <StatefulInput />
    </ComponentContext>,
  );
  return { onChange, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

describe('ExpiryInput', () => {
  it("reads a typed month as the month's last day", async () => {
    const { user, onChange } = renderInput(ExpiryInput, '');

    await user.type(screen.getByLabelText('Expiry'), '04/29');

    expect(onChange).toHaveBeenLastCalledWith('2029-04-30');
    expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('30 Apr 2029');
  });

  it('shows how it reads the text while the user is typing', async () => {
    const { user } = renderInput(ExpiryInput, '');

    await user.type(screen.getByLabelText('Expiry'), '3/4/29', { skipBlur: true });

    expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('3/4/29');
    expect(screen.getByText('3 Apr 2029')).toBeVisible();
  });

  it('keeps text that is not a date', async () => {
    const { user } = renderInput(ExpiryInput, '');

    await user.type(screen.getByLabelText('Expiry'), '13/29');

    expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('13/29');
  });

  it('takes a date from the picker', async () => {
    const { user } = renderInput(ExpiryInput, '');

    await user.press(screen.getByRole('button', { name: 'Choose a date' }));
    await user.press(screen.getByRole('button', { name: '1 June 2030' }));

    expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('1 Jun 2030');
  });
});

describe('QuantityStepper', () => {
  it('steps exactly from a typed decimal', async () => {
    const { user } = renderInput(QuantityStepper, '0,1');

    await user.press(screen.getByRole('button', { name: 'Increase Quantity' }));

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1.1');
  });

  it('does not step below its minimum', () => {
    renderInput(QuantityStepper, '1');

    expect(screen.getByRole('button', { name: 'Decrease Quantity' })).toBeDisabled();
  });

  it('does not step above its maximum', () => {
    renderInput(QuantityStepper, '4', { max: '4' });

    expect(screen.getByRole('button', { name: 'Increase Quantity' })).toBeDisabled();
  });
});

describe('SelectInput', () => {
  it("reports the option chosen in the platform's picker", async () => {
    const options = [
      { value: 'box', label: 'Box' },
      { value: 'vial', label: 'Vial' },
    ];
    const { user, onChange } = renderInput(SelectInput, 'box', { label: 'Unit', options });
    if (Platform.OS === 'ios') await user.press(screen.getByRole('button', { name: 'Unit' }));

    fireEvent(screen.getAllByLabelText('Unit').at(-1), 'valueChange', 'vial');

    expect(onChange).toHaveBeenCalledWith('vial');
  });
});
