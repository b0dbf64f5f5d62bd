import { render, screen } from '@testing-library/react-native';

import { FontScaleLimitContext } from './FontScaleLimitContext';
import { Text } from './Text';

it.each([
  ['body', 2],
  ['title', 1.6],
  ['figure', 1.3],
] as const)('lets %s text scale up to %d', (variant, expectedScale) => {
  render(<Text variant={variant}>Ready</Text>);

  expect(screen.getByText('Ready')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it('lowers its own maximum to the limit of its context', () => {
  render(
    <FontScaleLimitContext value={1.3}>
      <Text maxFontSizeMultiplier={1.6}>Ready</Text>
    </FontScaleLimitContext>,
  );

  expect(screen.getByText('Ready')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
