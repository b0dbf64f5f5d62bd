import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const ENABLE_TIMEOUT_MS = 20_000;

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressWhenEnabled(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' = 'button',
) {
  const control = await screen.findByRole(role, { name }, { timeout: ENABLE_TIMEOUT_MS });
  await waitFor(() => expect(control).toBeEnabled(), { timeout: ENABLE_TIMEOUT_MS });
  await fireEventAsync.press(control);
}
