import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { type EditorOverview, getEditorOverview } from '../../../services/api/editorApi';
import type { Exam } from '../../../services/api/types';
import { EDITOR_KEY } from './editorCache';

export function useEditorOverview(): UseQueryResult<EditorOverview> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [EDITOR_KEY, 'overview'],
    queryFn: () => getEditorOverview(apiClient),
  });
}

export function getEditorExam({ exams }: EditorOverview, examId: string): Exam {
  const exam = exams.find(({ id }) => id === examId);
  if (!exam) {
    throw new Error(`The editor overview has no exam ${examId}`);
  }
  return exam;
}
