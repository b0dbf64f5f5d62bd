import { render, screen } from '@testing-library/react-native';

import { ScoreGauge } from './ScoreGauge';

it.each([
  { score: 0.05, passMark: 0.75, expectedLabels: '0Pass 75100' },
  { score: 0.72, passMark: 0.95, expectedLabels: '40Pass 95100' },
])('labels both ends for $score and a pass mark of $passMark', ({ expectedLabels, ...props }) => {
  render(<ScoreGauge {...props} />);

  expect(screen.getByRole('img')).toHaveTextContent(expectedLabels);
});
