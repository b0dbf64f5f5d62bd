/** Maps the extent of `values` onto 0 to `length`. Equal values map to the middle. */
export function createLinearScale(values: number[], length: number): (value: number) => number {
  const minValue = Math.min(...values);
  const extent = Math.max(...values) - minValue;
  return value => (extent > 0 ? ((value - minValue) / extent) * length : length / 2);
}
