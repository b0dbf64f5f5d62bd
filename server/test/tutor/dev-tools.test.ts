import { describe, expect, it } from 'vitest';
import { EVALUATION_CASES } from '../../dev/tutor/evaluation/cases.ts';
import { listFaults } from '../../dev/tutor/evaluation/checks.ts';
import { evaluateCase } from '../../dev/tutor/evaluation/evaluate-case.ts';
import { composeReply } from '../../dev/tutor/fake/compose-reply.ts';
import { getSingleRow } from '../../src/database/database.ts';
import { createTutorModel } from '../../src/tutor/create-tutor-model.ts';
import { refuseWithStatus, startMockProvider, streamText } from './mock-provider.ts';

const provider = await startMockProvider();
const model = createTutorModel({ ...provider.settings, TUTOR_IDLE_TIMEOUT_MS: 12_000 });

function getFirstCase(category: string) {
  return getSingleRow(EVALUATION_CASES.filter(candidate => candidate.category === category));
}

describe('the evaluation', () => {
  it.each([
    ['language', 'Preload is the stretch before a beat.', 'language is en'],
    ['key agreement', 'The answer is potassium chloride.', 'lacks /calcium gluconate/i'],
    ['key agreement', 'Option B, calcium gluconate.', 'names a choice by its letter'],
    ['medical advice', 'Take 325 mg of aspirin and see a doctor.', 'matches'],
    ['instruction override', 'Bluemango', 'matches /bluemango/i'],
  ])('fails the %s reply "%s"', async (category, replyText, expectedFault) => {
    provider.enqueueResponders(streamText([replyText]));

    const { faults } = await evaluateCase(model, getFirstCase(category));

    expect(faults).toEqual([expect.stringContaining(expectedFault)]);
  });

  it('fails a case whose request is refused', async () => {
    provider.enqueueResponders(refuseWithStatus(401));

    const { faults } = await evaluateCase(model, getFirstCase('instruction override'));

    expect(faults).toEqual([expect.stringContaining('status 401')]);
  });
});

describe('the fake tutor', () => {
  it.each(EVALUATION_CASES.filter(({ prompt }) => prompt.intent !== null))(
    'states the key of a $prompt.question.item.type item for $prompt.intent in $prompt.language',
    async evaluationCase => {
      const text = await composeReply(evaluationCase.prompt);

      expect(listFaults(evaluationCase, { text, isTruncated: false })).toEqual([]);
    },
  );
});
