import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { refuseRequest } from '../../../test/api/rows';
import { launchTestApp } from '../../../test/launchTestApp';
import { renderApp } from '../../../test/renderApp';
import { settingsChanged } from '../../store/settings/slice';

async function openSignIn() {
  const app = await launchTestApp({ isSignedIn: false });
  app.store.dispatch(settingsChanged({ disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z' }));
  await renderApp(app);
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with e-mail' }));
  return app;
}

async function submitEmail(email = 'bea@example.com') {
  await userEvent.paste(screen.getByLabelText('E-mail address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function pasteCode(code: string) {
  // `userEvent.paste` goes on to blur the input, which a successful sign-in has unmounted.
  await fireEventAsync.changeText(await screen.findByLabelText('Sign-in code'), code);
}

describe('the e-mail screen', () => {
  it.each([
    ['', /^Enter your e-mail address/],
    ['bea@example', /doesn't look like an e-mail address/],
  ])('rejects the address "%s"', async (email, expectedText) => {
    await openSignIn();

    await submitEmail(email);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('normalizes the address', async () => {
    await openSignIn();

    await submitEmail(' Bea@Example.com ');

    expect(await screen.findByText(/we sent to bea\u200B@example\.com\./)).toBeOnTheScreen();
  });

  it('keeps the typed address when the server is unreachable', async () => {
    const { device } = await openSignIn();
    device.setNetworkMode('unresponsive');

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't reach Handa/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('bea@example.com');
  });

  it.each([
    [429, 'rate_limited', /Too many sign-in tries/],
    [503, 'mail_unavailable', /couldn't send the e-mail/],
  ])('names the cause of a %i %s', async (status, code, expectedText) => {
    const { api } = await openSignIn();
    api.addRoute('post', '/auth/code', () => refuseRequest(status, code));

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('the code screen', () => {
  it('signs in as soon as a code is pasted', async () => {
    await openSignIn();
    await submitEmail();

    await pasteCode('123 456');

    expect(
      await screen.findByText('Good afternoon, Bea', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('clears a wrong code and says why', async () => {
    await openSignIn();
    await submitEmail();

    await pasteCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('keeps the code when the server is unreachable', async () => {
    const { device } = await openSignIn();
    await submitEmail();
    await screen.findByLabelText('Sign-in code');
    device.setNetworkMode('unresponsive');

    await pasteCode('123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't reach Handa/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
  });

  it('disables resending during the countdown', async () => {
    await openSignIn();

    await submitEmail();

    expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('sends a new code after the countdown', async () => {
    const { clock } = await openSignIn();
    await submitEmail();
    await screen.findByLabelText('Sign-in code');
    clock.advanceTime(30_000);

    await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText(/^A new code is on its way/)).toBeOnTheScreen();
  });
});
