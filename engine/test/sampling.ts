import type { RandomSource } from '../src/index.ts';

/** Returns a standard normal variate (Box-Muller). */
export function sampleNormal(random: RandomSource): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}
