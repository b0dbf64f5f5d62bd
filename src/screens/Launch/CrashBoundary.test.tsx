import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { launchTestApp } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { Text } from '../../components/atoms/Text';
import { AppProviders } from '../../navigation/AppProviders';

const RENDER_ERROR = new Error('Render failed');

async function renderCrash() {
  const { services, store } = await launchTestApp();
  const Content = jest.fn((): ReactElement => {
    throw RENDER_ERROR;
  });
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderAsync(
    <AppProviders services={services} store={store}>
      <Content />
    </AppProviders>,
  );
  consoleError.mockRestore();
  return { Content, services };
}

it('shows the crash screen when a render throws', async () => {
  await renderCrash();

  expect(screen.getByRole('heading', { name: 'Handa ran into a problem' })).toBeOnTheScreen();
});

it('reports the error', async () => {
  const { services } = await renderCrash();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders the app again on request', async () => {
  const { Content } = await renderCrash();
  Content.mockReturnValue(<Text>Recovered</Text>);

  await pressWhenEnabled('Reopen Handa');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
