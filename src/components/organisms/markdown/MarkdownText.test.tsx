import '../../../i18n';

import { render, screen } from '@testing-library/react-native';

import { MarkdownText } from './MarkdownText';

it.each([
  'Fill (_____) and (_____).',
  '_____',
  'If a < b & c_1 costs $5',
  '> 5 mg',
  '1945.',
  '|x − 2| = 3',
  '2*3*4',
  '[x + 1](2)',
  '~5 to ~10_',
  'x <b>y</b> z_',
])('shows %s unchanged', text => {
  render(<MarkdownText text={text} />);

  expect(screen.root).toHaveTextContent(text);
});

it('keeps a single line break', () => {
  render(<MarkdownText text={'First\nSecond'} />);

  expect(screen.getByText('First\nSecond', { normalizer: text => text })).toBeOnTheScreen();
});

it('sets strong text in the bold typeface', () => {
  render(<MarkdownText text="Give **calcium** first" />);

  expect(screen.getByText('calcium')).toHaveStyle({ fontFamily: 'BricolageGrotesque-Bold' });
});

it.each(['[guide](https://example.com)', '![guide](https://example.com/a.png)'])(
  'reduces %s to its label',
  text => {
    render(<MarkdownText text={text} />);

    expect(screen.root).toHaveTextContent('guide');
  },
);

it('numbers a list from its first number', () => {
  render(<MarkdownText text={'3. Assess\n4. Plan'} />);

  expect(screen.root).toHaveTextContent('3Assess4Plan');
});

it('renders the cells of a table', () => {
  render(<MarkdownText text={'| Trial | Mass |\n|---|---|\n| 1 | 20 g |'} />);

  expect(screen.getByRole('cell', { name: '20 g' })).toBeOnTheScreen();
});
