import { buildBlueprint } from '../test/builders.ts';
import { validateBlueprint } from './index.ts';

it('accepts weights whose sum has rounding error', () => {
  expect(validateBlueprint(buildBlueprint([0.7, 0.1, 0.1, 0.1]))).toEqual([]);
});

it.each([0.6, 0.8])('accepts the passThreshold %d, which equals an outer cut', passThreshold => {
  expect(validateBlueprint(buildBlueprint([1], { passThreshold }))).toEqual([]);
});

it.each([
  ['weights_must_total_one', ['domains'], buildBlueprint([0.5, 0.4999])],
  ['out_of_range', ['domains', 1, 'blueprintWeight'], buildBlueprint([1, 0])],
  ['out_of_range', ['domains', 0, 'blueprintWeight'], buildBlueprint([NaN, 1])],
  ['out_of_range', ['passThreshold'], buildBlueprint([1], { passThreshold: 1 })],
  ['three_cuts_required', ['bandCuts'], buildBlueprint([1], { bandCuts: [0.6, 0.7] })],
  ['cuts_must_ascend', ['bandCuts', 2], buildBlueprint([1], { bandCuts: [0.6, 0.7, 0.7] })],
  ['out_of_range', ['bandCuts', 2], buildBlueprint([1], { bandCuts: [0.6, 0.7, 80] })],
  ['top_cut_below_threshold', ['bandCuts', 2], buildBlueprint([1], { passThreshold: 0.81 })],
  ['bottom_cut_above_threshold', ['bandCuts', 0], buildBlueprint([1], { passThreshold: 0.59 })],
])('reports %s at %j', (code, path, blueprint) => {
  expect(validateBlueprint(blueprint)).toEqual([{ path, code }]);
});
