import { lazy } from 'react';

import type { FlashcardContent } from '../../store/flashcards/thunks';
import { RootStack } from '../RootStack';

const CustomSetsScreen = lazy(() =>
  import('../../screens/Library/CustomSets/CustomSetsScreen').then(m => ({
    default: m.CustomSetsScreen,
  })),
);
const CustomSetBuilderScreen = lazy(() =>
  import('../../screens/Library/CustomSetBuilder/CustomSetBuilderScreen').then(m => ({
    default: m.CustomSetBuilderScreen,
  })),
);
const FlashcardsScreen = lazy(() =>
  import('../../screens/Library/Flashcards/FlashcardsScreen').then(m => ({
    default: m.FlashcardsScreen,
  })),
);
const FlashcardEditorScreen = lazy(() =>
  import('../../screens/Library/FlashcardEditor/FlashcardEditorScreen').then(m => ({
    default: m.FlashcardEditorScreen,
  })),
);
const BookmarksScreen = lazy(() =>
  import('../../screens/Library/Bookmarks/BookmarksScreen').then(m => ({
    default: m.BookmarksScreen,
  })),
);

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
