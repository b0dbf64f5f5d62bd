import { useQueryClient } from '@tanstack/react-query';

/** The first element of the key of every editor query. */
export const EDITOR_KEY = 'editor';

/** Any change can affect the counts, lists and badges of the other editor screens. */
export function useInvalidateEditorQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [EDITOR_KEY] });
}
