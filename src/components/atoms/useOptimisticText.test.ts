import { act, renderHook } from '@testing-library/react-native';

import { useOptimisticText } from './useOptimisticText';

function renderWithTwoEdits() {
  const hook = renderHook(useOptimisticText, { initialProps: 'a' });
  act(() => hook.result.current[1]('ab'));
  act(() => hook.result.current[1]('abc'));
  return hook;
}

it('keeps the latest edit when an earlier one arrives as the value', () => {
  const { result, rerender } = renderWithTwoEdits();

  rerender('ab');

  expect(result.current[0]).toBe('abc');
});

it('adopts a value that no edit produced', () => {
  const { result, rerender } = renderWithTwoEdits();

  rerender('');

  expect(result.current[0]).toBe('');
});
