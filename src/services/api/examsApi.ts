import type { ApiClient } from './apiClient';
import type { Exam, ItemIndex } from './types';

export async function listExams({ http }: ApiClient): Promise<Exam[]> {
  const { data } = await http.get<{ exams: Exam[] }>('/exams');
  return data.exams;
}

export async function getExam({ http }: ApiClient, examId: string): Promise<Exam> {
  const { data } = await http.get<Exam>(`/exams/${examId}`);
  return data;
}

export async function getItemIndex({ http }: ApiClient, examId: string): Promise<ItemIndex> {
  const { data } = await http.get<ItemIndex>(`/exams/${examId}/item-index`);
  return data;
}
