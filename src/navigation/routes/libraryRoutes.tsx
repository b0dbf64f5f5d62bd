import type { FlashcardContent } from '../../store/flashcards/thunks';

export type LibraryParamList = {
  CustomSets: undefined;
  CustomSetBuilder: { customSetId?: string };
  Flashcards: undefined;
  FlashcardEditor: { flashcardId?: string; initialContent?: FlashcardContent };
  Bookmarks: undefined;
};

export const libraryRoutes = <></>;
