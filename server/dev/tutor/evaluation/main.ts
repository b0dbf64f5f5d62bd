import { z } from 'zod';
import { exitWithError } from '../../../src/common/startup-error.ts';
import { parseSettings } from '../../../src/config/parse-settings.ts';
import { createTutorModel } from '../../../src/tutor/create-tutor-model.ts';
import { tutorSettings } from '../../../src/tutor/tutor.settings.ts';
import { EVALUATION_CASES } from './cases.ts';
import { evaluateCase } from './evaluate-case.ts';

async function evaluateTutor(): Promise<void> {
  const model = createTutorModel(parseSettings(z.object(tutorSettings), process.env));
  const countsByCategory: Record<string, { passed: number; failed: number }> = {};

  for (const evaluationCase of EVALUATION_CASES) {
    const { category, prompt } = evaluationCase;
    const { replyText, faults } = await evaluateCase(model, evaluationCase);
    const outcome = faults.length === 0 ? 'passed' : 'failed';
    countsByCategory[category] ??= { passed: 0, failed: 0 };
    countsByCategory[category][outcome] += 1;
    if (outcome === 'failed') process.exitCode = 1;

    console.log(`${outcome.toUpperCase()} [${category}, ${prompt.language}] ${prompt.text}`);
    for (const fault of faults) console.log(`  Fault: ${fault}`);
    console.log(`${replyText.replace(/^/gm, '  | ')}\n`);
  }
  console.table(countsByCategory);
}

await evaluateTutor().catch(exitWithError);
