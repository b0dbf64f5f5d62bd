import { act, screen } from '@testing-library/react-native';

import { TUTOR_REPLIES } from '../../../../test/api/tutorRoutes';
import type { NetworkMode } from '../../../../test/createTestDevice';
import type { TestApp } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';
import { launchTutorApp, pressButton, sendMessage } from '../../../../test/tutorActions';

/** Sends one message in a new chat and returns to the thread list. */
async function createThread(networkMode: NetworkMode = 'online') {
  const app = await launchTutorApp();
  await renderRoute(app, 'TutorThreads');
  await pressButton('New chat');
  act(() => app.device.setNetworkMode(networkMode));
  await sendMessage('What is tetany?');
  await screen.findByRole('button', { name: /^(Report this reply|Edit)$/ });
  await pressButton('Back');
  return app;
}

async function restartOnline({ device }: TestApp) {
  await screen.unmountAsync();
  device.setNetworkMode('online');
  await renderRoute(await device.launchApp(), 'TutorThreads');
}

it('opens a stored thread', async () => {
  await restartOnline(await createThread());

  await pressButton(/^What is tetany/);

  expect(await screen.findByLabelText('You: What is tetany?')).toBeOnTheScreen();
});

it('deletes a thread after confirmation', async () => {
  await createThread();

  await pressButton('Delete chat: What is tetany?');
  await pressButton('Delete');

  expect(await screen.findByText('Chat deleted')).toBeOnTheScreen();
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it('keeps an unsent message for retry across a restart', async () => {
  await restartOnline(await createThread('unresponsive'));

  await pressButton('What is tetany?, No reply yet');
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Report this reply' })).toBeOnTheScreen();
});

it('shows the reply that the server finished after the connection was lost', async () => {
  await restartOnline(await createThread('responsesLost'));

  const row = await screen.findByRole('button', { name: /^What is tetany\?, \d/ });

  expect(row).toHaveTextContent(TUTOR_REPLIES.en, { exact: false });
});

it('says that the phone is offline', async () => {
  const app = await launchTutorApp();
  app.device.setNetworkMode('offline');

  await renderRoute(app, 'TutorThreads');

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
