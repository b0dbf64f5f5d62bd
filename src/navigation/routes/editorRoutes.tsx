import { lazy } from 'react';

import type {
  EditorItem,
  InboxReport,
  ItemContent,
  ItemFilter,
} from '../../services/api/editorApi';
import { RootStack } from '../RootStack';

const EditorScreen = lazy(() =>
  import('../../screens/Editor/Editor/EditorScreen').then(m => ({ default: m.EditorScreen })),
);
const EditorItemsScreen = lazy(() =>
  import('../../screens/Editor/EditorItems/EditorItemsScreen').then(m => ({
    default: m.EditorItemsScreen,
  })),
);
const EditorItemScreen = lazy(() =>
  import('../../screens/Editor/EditorItem/EditorItemScreen').then(m => ({
    default: m.EditorItemScreen,
  })),
);
const EditorItemFormScreen = lazy(() =>
  import('../../screens/Editor/EditorItemForm/EditorItemFormScreen').then(m => ({
    default: m.EditorItemFormScreen,
  })),
);
const EditorPreviewScreen = lazy(() =>
  import('../../screens/Editor/EditorPreview/EditorPreviewScreen').then(m => ({
    default: m.EditorPreviewScreen,
  })),
);
const EditorBlueprintScreen = lazy(() =>
  import('../../screens/Editor/EditorBlueprint/EditorBlueprintScreen').then(m => ({
    default: m.EditorBlueprintScreen,
  })),
);
const EditorTransferScreen = lazy(() =>
  import('../../screens/Editor/EditorTransfer/EditorTransferScreen').then(m => ({
    default: m.EditorTransferScreen,
  })),
);
const EditorInboxScreen = lazy(() =>
  import('../../screens/Editor/EditorInbox/EditorInboxScreen').then(m => ({
    default: m.EditorInboxScreen,
  })),
);

export type EditorParamList = {
  Editor: undefined;
  EditorItems: ItemFilter & { examId: string };
  EditorItem: { itemId: string };
  /** `item` is the version that the edit starts from. Without it, the form creates an item. */
  EditorItemForm: { examId: string; item?: EditorItem };
  EditorPreview: { examId: string; content: ItemContent };
  EditorBlueprint: { examId: string };
  EditorTransfer: { examId: string };
  EditorInbox: { kind: InboxReport['kind'] };
};

export const editorRoutes = (
  <>
    <RootStack.Screen name="Editor" component={EditorScreen} />
    <RootStack.Screen name="EditorItems" component={EditorItemsScreen} />
    <RootStack.Screen name="EditorItem" component={EditorItemScreen} />
    <RootStack.Screen name="EditorItemForm" component={EditorItemFormScreen} />
    <RootStack.Screen name="EditorPreview" component={EditorPreviewScreen} />
    <RootStack.Screen name="EditorBlueprint" component={EditorBlueprintScreen} />
    <RootStack.Screen name="EditorTransfer" component={EditorTransferScreen} />
    <RootStack.Screen name="EditorInbox" component={EditorInboxScreen} />
  </>
);
