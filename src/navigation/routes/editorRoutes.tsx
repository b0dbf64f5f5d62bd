import { EditorScreen } from '../../screens/Editor/Editor/EditorScreen';
import { EditorBlueprintScreen } from '../../screens/Editor/EditorBlueprint/EditorBlueprintScreen';
import { EditorInboxScreen } from '../../screens/Editor/EditorInbox/EditorInboxScreen';
import { EditorItemScreen } from '../../screens/Editor/EditorItem/EditorItemScreen';
import { EditorItemFormScreen } from '../../screens/Editor/EditorItemForm/EditorItemFormScreen';
import { EditorItemsScreen } from '../../screens/Editor/EditorItems/EditorItemsScreen';
import { EditorPreviewScreen } from '../../screens/Editor/EditorPreview/EditorPreviewScreen';
import { EditorTransferScreen } from '../../screens/Editor/EditorTransfer/EditorTransferScreen';
import type {
  EditorItem,
  InboxReport,
  ItemContent,
  ItemFilter,
} from '../../services/api/editorApi';
import { RootStack } from '../RootStack';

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
