import { shuffleList } from '../../engine/src/index.ts';

/** Returns the keys of `choices` in a random order that differs from `previousOrder`. */
export function createChoiceOrder(
  choices: { key: string }[],
  previousOrder: string[] = [],
): string[] {
  const order = shuffleList(
    choices.map(({ key }) => key),
    Math.random,
  );
  const isUnchanged = order.every((key, index) => key === previousOrder[index]);
  return isUnchanged ? order.reverse() : order;
}
