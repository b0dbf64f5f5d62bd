import { fireEvent, render, screen } from '@testing-library/react-native';

import { Pressable } from './Pressable';

it('dims while it is pressed', () => {
  render(<Pressable label="Next" />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.72 });
});

it('is opaque again after the press', () => {
  render(<Pressable label="Next" />);
  fireEvent(screen.getByRole('button'), 'pressIn');

  fireEvent(screen.getByRole('button'), 'pressOut');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 1 });
});
