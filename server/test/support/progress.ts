import { getSingleRow } from '../../src/database/database.ts';
import { progressChangesSchema } from '../../src/progress/progress.schemas.ts';
import { EXAM_ID } from './fixture-content.ts';
import type { TestUser } from './users.ts';

export async function getProgress(user: TestUser, cursor = 0) {
  const response = await user.api.get('/progress').query({ cursor }).expect(200);
  return progressChangesSchema.parse(response.body);
}

export async function getExamProgress(user: TestUser, examId = EXAM_ID) {
  const { exams } = await getProgress(user);
  const { summary, seenItems, cards, days } = getSingleRow(
    exams.filter(exam => exam.examId === examId),
  );
  return { summary, seenItems, cards, days };
}
