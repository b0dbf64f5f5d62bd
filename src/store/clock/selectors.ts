import type { LocalDate, Timestamp } from '../../../engine/src/index.ts';
import type { RootState } from '../types';

export const selectNow = (state: RootState): Timestamp => state.clock.now;
export const selectLocalDate = (state: RootState): LocalDate => state.clock.localDate;
