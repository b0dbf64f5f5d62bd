import { BookmarksScreen } from '../../screens/Library/Bookmarks/BookmarksScreen';
import { CustomSetBuilderScreen } from '../../screens/Library/CustomSetBuilder/CustomSetBuilderScreen';
import { CustomSetsScreen } from '../../screens/Library/CustomSets/CustomSetsScreen';
import { FlashcardEditorScreen } from '../../screens/Library/FlashcardEditor/FlashcardEditorScreen';
import { FlashcardsScreen } from '../../screens/Library/Flashcards/FlashcardsScreen';
import type { FlashcardContent } from '../../store/flashcards/thunks';
import { RootStack } from '../RootStack';

export type LibraryParamList = {
  CustomSets: undefined;
  CustomSetBuilder: { customSetId?: string };
  Flashcards: undefined;
  FlashcardEditor: { flashcardId?: string; initialContent?: FlashcardContent };
  Bookmarks: undefined;
};

export const libraryRoutes = (
  <>
    <RootStack.Screen name="CustomSets" component={CustomSetsScreen} />
    <RootStack.Screen name="CustomSetBuilder" component={CustomSetBuilderScreen} />
    <RootStack.Screen name="Flashcards" component={FlashcardsScreen} />
    <RootStack.Screen name="FlashcardEditor" component={FlashcardEditorScreen} />
    <RootStack.Screen name="Bookmarks" component={BookmarksScreen} />
  </>
);
