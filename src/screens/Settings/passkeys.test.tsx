import { act, renderAsync, renderHookAsync, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { addPasskeyRoutes } from '../../../test/api/passkeyRoutes';
import { refuseRequest } from '../../../test/api/rows';
import { launchTestApp, type TestAppOptions } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { renderRoute } from '../../../test/renderApp';
import { usePasskeySignIn } from '../../hooks/usePasskeySignIn';
import { AppProviders } from '../../navigation/AppProviders';
import { PasskeyOfferCard } from '../common/PasskeyOfferCard';

const OFFER_TITLE = 'Skip the code next time';

async function launchWithPasskeys(options?: TestAppOptions) {
  const app = await launchTestApp(options);
  addPasskeyRoutes(app.api, app.account.user);
  app.services.passkeyClient.createCredential.mockResolvedValue({ id: 'credential-1' });
  app.services.passkeyClient.getCredential.mockResolvedValue({ id: 'credential-1' });
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProviders {...app}>{children}</AppProviders>
  );
  return { ...app, wrapper };
}

async function signInWithPasskey({ wrapper }: Awaited<ReturnType<typeof launchWithPasskeys>>) {
  const { result } = await renderHookAsync(usePasskeySignIn, { wrapper });
  await act(async () => result.current.signInWithPasskey());
}

describe('passkey sign-in', () => {
  it('signs the learner in, with no offer of another passkey', async () => {
    const app = await launchWithPasskeys({ isSignedIn: false });

    await signInWithPasskey(app);

    await waitFor(() =>
      expect(app.store.getState()).toMatchObject({
        auth: { status: 'signedIn' },
        settings: { isPasskeyOfferDismissed: true },
      }),
    );
  });

  it('explains a passkey that the server refuses', async () => {
    const app = await launchWithPasskeys({ isSignedIn: false });
    app.api.addRoute('post', '/auth/passkey', () => refuseRequest(400, 'invalid_passkey'));

    await signInWithPasskey(app);

    expect(await screen.findByText(/That passkey wasn't accepted/)).toBeOnTheScreen();
  });

  it('explains a phone without a passkey', async () => {
    const app = await launchWithPasskeys({ isSignedIn: false });
    app.services.passkeyClient.getCredential.mockRejectedValue(
      Object.assign(new Error(), { code: 'NoCredentials' }),
    );

    await signInWithPasskey(app);

    expect(await screen.findByText(/This phone has no Handa passkey yet/)).toBeOnTheScreen();
  });
});

describe('the passkey offer', () => {
  it.each(['Not now', 'Add a passkey'])('disappears after "%s"', async label => {
    const { wrapper } = await launchWithPasskeys();
    await renderAsync(<PasskeyOfferCard />, { wrapper });

    await pressWhenEnabled(label);

    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
  });

  it('is absent on a phone without passkey support', async () => {
    const { services, wrapper } = await launchWithPasskeys();
    services.passkeyClient.isSupported.mockReturnValue(false);

    await renderAsync(<PasskeyOfferCard />, { wrapper });

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});

it('removes a passkey from the list after confirmation', async () => {
  await renderRoute(await launchWithPasskeys(), 'Passkeys');
  await pressWhenEnabled('Add a passkey');

  await pressWhenEnabled('Remove Pixel 9');
  await pressWhenEnabled('Remove');

  expect(await screen.findByRole('heading', { name: OFFER_TITLE })).toBeOnTheScreen();
});
