import type { Exam } from '../../services/api/types';

/** Returns the records that belong to `exam`, most recently changed first. */
export function listExamRecords<Value extends { examId: string; updatedAt: string }>(
  recordsById: Record<string, Value>,
  exam: Exam,
): Value[] {
  return Object.values(recordsById)
    .filter(record => record.examId === exam.id)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}
