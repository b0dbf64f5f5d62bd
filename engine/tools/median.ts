import { getElement } from '../src/collections.ts';

export function computeMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return getElement(sortedValues, Math.floor(values.length / 2));
}
