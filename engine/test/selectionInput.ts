import type { AdaptiveStepInput } from '../src/adaptiveSession.ts';
import { createSeededRandom, type ExamProgress } from '../src/index.ts';
import {
  buildAttempt,
  buildBank,
  buildProgress,
  FIVE_DOMAIN_BLUEPRINT,
  getClock,
} from './builders.ts';

/** Mastery ascends from `d0` to `d4`, and no item of the bank has been seen. */
function buildRankedProgress(): ExamProgress {
  return buildProgress(
    FIVE_DOMAIN_BLUEPRINT.domains.map(({ id }, index) =>
      buildAttempt({ itemId: `retired-${id}`, domainId: id, difficulty: index }),
    ),
  );
}

export function buildSelectionInput(overrides: Partial<AdaptiveStepInput> = {}): AdaptiveStepInput {
  const blueprint = overrides.blueprint ?? FIVE_DOMAIN_BLUEPRINT;
  const bank = overrides.bank ?? buildBank(blueprint, 20);
  return {
    blueprint,
    bank,
    candidates: bank,
    progress: buildRankedProgress(),
    random: createSeededRandom('selection'),
    targetDate: null,
    ...getClock(0),
    ...overrides,
  };
}
