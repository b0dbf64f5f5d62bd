/** Returns `list[index]` for an index that the caller knows to be in range. */
export function getElement<T>(list: readonly T[], index: number): T {
  const element = list[index];
  if (element === undefined) {
    throw new RangeError(`index must be between 0 and ${list.length - 1}, received ${index}`);
  }
  return element;
}

/** Groups `list` by key. Keys and elements keep their order of appearance. */
export function groupByKey<T, Key>(list: readonly T[], getKey: (element: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of list) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) {
      group.push(element);
    } else {
      groups.set(key, [element]);
    }
  }
  return groups;
}

export function findMaximumIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}
