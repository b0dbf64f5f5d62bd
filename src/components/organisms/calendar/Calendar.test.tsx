import { render, screen, userEvent } from '@testing-library/react-native';

import { Calendar } from './Calendar';

function renderCalendar(value) {
  const onSelect = jest.fn();
  render(<Calendar value={value} minDate="2028-01-10" onSelect={onSelect} />);
  return onSelect;
}

it.each([
  [null, 'January 2028'],
  ['2027-11-05', 'January 2028'],
  ['2028-03-05', 'March 2028'],
])('opens the value %s at %s', (value, expectedMonth) => {
  renderCalendar(value);

  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

it('disables the days before the earliest date', () => {
  renderCalendar(null);

  expect(screen.getByRole('button', { name: 'January 9, 2028' })).toBeDisabled();
});

it('disables the days after the latest date', () => {
  render(<Calendar value={null} maxDate="2028-01-10" onSelect={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'January 11, 2028' })).toBeDisabled();
});

it('selects a leap day in the next month', async () => {
  const onSelect = renderCalendar(null);
  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));

  await userEvent.press(screen.getByRole('button', { name: 'February 29, 2028' }));

  expect(onSelect).toHaveBeenCalledWith('2028-02-29');
});
