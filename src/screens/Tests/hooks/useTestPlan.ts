import { useMemo } from 'react';

import { planTest, type TestPlan } from '../../../../engine/src/index.ts';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveEnrolledExam } from '../../../store/exams/selectors';
import type { TestKind } from '../../../store/testRuns/types';

/** Returns the length, time and split of a test of the active exam. */
export function useTestPlan(kind: TestKind, sectionCode?: string): TestPlan {
  const { exam, bank, progress } = useAppSelector(selectActiveEnrolledExam);
  const { seenItems } = progress;
  return useMemo(
    () => planTest({ blueprint: exam, bank, seenItems, kind, sectionCode }),
    [exam, bank, seenItems, kind, sectionCode],
  );
}
