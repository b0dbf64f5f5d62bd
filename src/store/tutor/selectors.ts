import type { RootState } from '../types';
import type { UnsentMessage } from './slice';

export function selectUnsentMessage(state: RootState, threadId: string): UnsentMessage | undefined {
  return state.tutor.unsentByThreadId[threadId];
}
