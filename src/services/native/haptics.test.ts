import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('plays the effect %s as %s', (effect, expectedType) => {
  haptics.triggerEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
