import { type CustomSetContent, saveCustomSet } from '../src/store/customSets/thunks';
import { type FlashcardContent, saveFlashcard } from '../src/store/flashcards/thunks';
import type { TestApp } from './launchTestApp';

type App = Pick<TestApp, 'store'>;

export function addFlashcard({ store }: App, overrides: Partial<FlashcardContent> = {}) {
  return store.dispatch(
    saveFlashcard({
      examId: 'pnle',
      domainId: null,
      front: 'Heparin antidote',
      back: 'Protamine sulfate',
      ...overrides,
    }),
  );
}

export function addCustomSet({ store }: App, overrides: Partial<CustomSetContent> = {}) {
  return store.dispatch(
    saveCustomSet({
      examId: 'pnle',
      name: 'Weekend drill',
      domainIds: ['pnle-d1'],
      count: 5,
      mode: 'questions',
      source: 'all',
      ...overrides,
    }),
  );
}
