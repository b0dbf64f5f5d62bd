import type { ApiClient } from './apiClient';
import type { CustomSet, Flashcard, Operations, RequestBody } from './types';

export type BookmarkUpdate = RequestBody<Operations['saveBookmark']>;

export async function saveFlashcard(
  { http }: ApiClient,
  { id, ...body }: Flashcard,
): Promise<void> {
  await http.put(`/flashcards/${id}`, body);
}

export async function deleteFlashcard({ http }: ApiClient, flashcardId: string): Promise<void> {
  await http.delete(`/flashcards/${flashcardId}`);
}

export async function saveCustomSet(
  { http }: ApiClient,
  { id, ...body }: CustomSet,
): Promise<void> {
  await http.put(`/custom-sets/${id}`, body);
}

export async function deleteCustomSet({ http }: ApiClient, customSetId: string): Promise<void> {
  await http.delete(`/custom-sets/${customSetId}`);
}

export async function saveBookmark(
  { http }: ApiClient,
  itemId: string,
  update: BookmarkUpdate,
): Promise<void> {
  await http.put(`/bookmarks/${itemId}`, update);
}
