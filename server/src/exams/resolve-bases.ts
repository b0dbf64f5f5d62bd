import type { Exam, ExamDomain } from './exams.schemas.ts';
import type { exams } from './exams.table.ts';

/** A figure that differs from the content file's is an editor's estimate, not an official one. */
export function resolveBases(
  { definition, passThreshold, sourceFigures }: typeof exams.$inferSelect,
  domains: ExamDomain[],
): Pick<Exam, 'thresholdBasis' | 'weightBasis'> {
  const { thresholdBasis, weightBasis } = definition;
  const hasEditedThreshold = passThreshold !== sourceFigures.passThreshold;
  const hasEditedWeight = domains.some(
    ({ code, blueprintWeight }) => blueprintWeight !== sourceFigures.weightByDomainCode[code],
  );
  return {
    thresholdBasis:
      hasEditedThreshold && thresholdBasis !== 'benchmark' ? 'estimate' : thresholdBasis,
    weightBasis: hasEditedWeight ? 'estimate' : weightBasis,
  };
}
