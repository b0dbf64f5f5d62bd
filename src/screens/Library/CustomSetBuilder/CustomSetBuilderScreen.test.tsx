import { fireEventAsync, screen } from '@testing-library/react-native';

import { launchTestApp } from '../../../../test/launchTestApp';
import { addCustomSet } from '../../../../test/libraryActions';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';

it('updates the number of matching questions with the subjects', async () => {
  await renderRoute(await launchTestApp(), 'CustomSetBuilder', {});

  await pressWhenEnabled(/^Metabolism/, 'checkbox');

  expect(screen.getByText('120 questions match')).toBeOnTheScreen();
});

it('cannot start a set that matches nothing', async () => {
  await renderRoute(await launchTestApp(), 'CustomSetBuilder', {});

  await pressWhenEnabled('Missed, 0 questions', 'radio');

  expect(screen.getByRole('button', { name: 'Save and start' })).toBeDisabled();
});

it('requires a name', async () => {
  await renderRoute(await launchTestApp(), 'CustomSetBuilder', {});

  await pressWhenEnabled('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your set a name.');
});

it.each([
  { isPro: false, expectedRoute: 'Paywall' },
  { isPro: true, expectedRoute: 'CustomSetBuilder' },
])(
  'shows $expectedRoute for a size above 10 when isPro is $isPro',
  async ({ isPro, expectedRoute }) => {
    const navigation = await renderRoute(await launchTestApp({ isPro }), 'CustomSetBuilder', {});

    await pressWhenEnabled('Increase Set size');

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  },
);

describe('a saved set', () => {
  beforeEach(async () => {
    const app = await launchTestApp();
    addCustomSet(app);
    await renderRoute(app, 'CustomSets');
    await pressWhenEnabled('Edit Weekend drill');
  });

  it('is listed under its new name', async () => {
    await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Night drill');

    await pressWhenEnabled('Save');

    expect(await screen.findByRole('button', { name: 'Start Night drill' })).toBeOnTheScreen();
  });

  it('leaves the list when deleted', async () => {
    await pressWhenEnabled('Delete set');

    await pressWhenEnabled('Delete');

    expect(await screen.findByRole('button', { name: 'Build a set' })).toBeOnTheScreen();
  });
});
