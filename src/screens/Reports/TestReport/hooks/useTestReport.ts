import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../../hooks/useServices';
import { useAppSelector } from '../../../../hooks/useStore';
import { getSession } from '../../../../services/api/sessionsApi';
import type { Exam, Item, Session, SessionResult } from '../../../../services/api/types';

export interface TestReport {
  exam: Exam;
  session: Session;
  result: SessionResult;
  items: Item[];
}

/** Returns the report that the phone holds, or else loads it from the server with `query`. */
export function useTestReport(sessionId: string): {
  report: TestReport | null;
  query: UseQueryResult;
} {
  const { apiClient } = useServices();
  const run = useAppSelector(state => state.testRuns[sessionId]);
  const examsById = useAppSelector(state => state.exams.examsById);
  const isOnDevice = Boolean(run?.session.result);
  const query = useQuery({
    queryKey: ['sessions', sessionId],
    queryFn: () => getSession(apiClient, sessionId),
    enabled: !isOnDevice,
  });

  const detail = isOnDevice ? run : query.data;
  if (!detail) {
    return { report: null, query };
  }
  const { session, items } = detail;
  const { result } = session;
  const exam = examsById[session.examId];
  return { report: exam && result ? { exam, session, result, items } : null, query };
}
