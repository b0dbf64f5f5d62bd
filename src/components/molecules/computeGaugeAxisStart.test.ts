import { computeGaugeAxisStart } from './computeGaugeAxisStart';

it.each([
  [[71, 66, 75], 40],
  [[100, 95, 75], 40],
  [[48, 42, 75], 30],
  [[3, 0, 75], 0],
])('starts the axis for %j at %i', (percents, expectedStart) => {
  expect(computeGaugeAxisStart(percents)).toBe(expectedStart);
});
