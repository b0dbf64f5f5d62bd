import type { ApiClient } from './apiClient';
import type { AttemptUpload, FlashcardGradeUpload, ProgressChanges, UploadResults } from './types';

export async function getProgress({ http }: ApiClient, cursor: number): Promise<ProgressChanges> {
  const { data } = await http.get<ProgressChanges>('/progress', { params: { cursor } });
  return data;
}

export async function uploadAttempts(
  { http }: ApiClient,
  attempts: AttemptUpload[],
): Promise<UploadResults> {
  const { data } = await http.post<UploadResults>('/attempts', { attempts });
  return data;
}

export async function uploadFlashcardGrades(
  { http }: ApiClient,
  grades: FlashcardGradeUpload[],
): Promise<UploadResults> {
  const { data } = await http.post<UploadResults>('/flashcard-grades', { grades });
  return data;
}

export async function undoFlashcardGrade({ http }: ApiClient, gradeId: string): Promise<void> {
  await http.delete(`/flashcard-grades/${gradeId}`);
}
