import type { Grade } from '../../../engine/src/index.ts';
import type { Tone } from '../../theme';

/** In display order. */
export const GRADE_TONES: { grade: Grade; tone: Tone }[] = [
  { grade: 'again', tone: 'danger' },
  { grade: 'hard', tone: 'warning' },
  { grade: 'good', tone: 'success' },
  { grade: 'easy', tone: 'info' },
];
