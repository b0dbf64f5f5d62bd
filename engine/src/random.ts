import { getElement } from './collections.ts';
import type { RandomSource } from './types.ts';

/** Returns a Mulberry32 generator seeded with the FNV-1a hash of `seed`. Not cryptographic. */
export function createSeededRandom(seed: string): RandomSource {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns a shuffled copy of `list` (Fisher-Yates). */
export function shuffleList<T>(list: readonly T[], random: RandomSource): T[] {
  const shuffled = [...list];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random() * (index + 1));
    const element = getElement(shuffled, index);
    shuffled[index] = getElement(shuffled, swapIndex);
    shuffled[swapIndex] = element;
  }
  return shuffled;
}
