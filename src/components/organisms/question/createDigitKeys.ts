import type { KeypadKey } from '../../molecules/Keypad';

export function createDigitKeys(digits: string): KeypadKey[] {
  return [...digits].map(digit => ({ value: digit, label: digit }));
}
