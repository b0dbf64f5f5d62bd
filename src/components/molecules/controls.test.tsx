import '../../i18n';

import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../atoms/Button';
import { DomainScoreRow } from './DomainScoreRow';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

it.each([{ isLoading: true }, { isDisabled: true }])(
  'Button ignores a press with %j',
  async props => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

it('Stepper stops a step at max', () => {
  const onChange = jest.fn();
  render(<Stepper label="count" value={48} min={5} max={50} step={5} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase count' }));

  expect(onChange).toHaveBeenCalledWith(50);
});

it('SwitchRow reports the opposite state', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Haptics" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Haptics', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('SegmentedControl reports the pressed option', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'en', label: 'English' },
    { value: 'taglish', label: 'Taglish' },
  ];
  render(<SegmentedControl label="Language" options={options} value="en" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Taglish', checked: false }));

  expect(onChange).toHaveBeenCalledWith('taglish');
});

it('TextField counts text past its character limit', () => {
  render(<TextField label="Name" value="Cardio" characterLimit={4} />);

  expect(screen.getByText('6 / 4')).toBeOnTheScreen();
});

it('TextField shows its error as an alert', () => {
  render(<TextField label="Name" value="" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search exams" value="nur" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('DomainScoreRow shows "Not enough data" instead of a figure', () => {
  render(<DomainScoreRow name="Algebra" score={null} band={null} />);

  expect(screen.root).toHaveTextContent('AlgebraNot enough data');
});
