import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { addTutorRoutes } from './api/tutorRoutes';
import { launchTestApp, type TestAppOptions } from './launchTestApp';

/** By default the learner has Pro and has consented. `tutor` holds the API's rows. */
export async function launchTutorApp(options: TestAppOptions = {}) {
  const user = { tutorConsentAt: '2027-01-02T00:00:00.000Z' };
  const app = await launchTestApp({ isPro: true, user, ...options });
  return { ...app, tutor: addTutorRoutes(app.api) };
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function typeMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

export async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}
