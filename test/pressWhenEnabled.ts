import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressWhenEnabled(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' = 'button',
) {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  await fireEventAsync.press(control);
}
