import type { LocalDate } from '../../../engine/src/index.ts';
import type { ApiClient } from './apiClient';
import type { Enrollment, Operations, RequestBody } from './types';

export type NewEnrollment = RequestBody<Operations['createEnrollment']>;

export async function listEnrollments({ http }: ApiClient): Promise<Enrollment[]> {
  const { data } = await http.get<{ enrollments: Enrollment[] }>('/enrollments');
  return data.enrollments;
}

export async function createEnrollment(
  { http }: ApiClient,
  enrollment: NewEnrollment,
): Promise<Enrollment> {
  const { data } = await http.post<Enrollment>('/enrollments', enrollment);
  return data;
}

export async function updateEnrollment(
  { http }: ApiClient,
  enrollmentId: string,
  targetDate: LocalDate | null,
): Promise<Enrollment> {
  const { data } = await http.patch<Enrollment>(`/enrollments/${enrollmentId}`, { targetDate });
  return data;
}

export async function deleteEnrollment({ http }: ApiClient, enrollmentId: string): Promise<void> {
  await http.delete(`/enrollments/${enrollmentId}`);
}
