import { generateReply } from '../../../src/tutor/generate-reply.ts';
import type { TutorModel } from '../../../src/tutor/tutor-model.ts';
import { type EvaluationCase, listFaults } from './checks.ts';

/** Generates a reply as the server does and checks it. A failed request is a fault of the case. */
export async function evaluateCase(
  model: TutorModel,
  evaluationCase: EvaluationCase,
): Promise<{ replyText: string; faults: string[] }> {
  try {
    const reply = await generateReply(model, evaluationCase.prompt);
    return { replyText: reply.text, faults: listFaults(evaluationCase, reply) };
  } catch (error) {
    return { replyText: '', faults: [String(error)] };
  }
}
