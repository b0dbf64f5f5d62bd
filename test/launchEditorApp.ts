import { addEditorRoutes, type EditorRows } from './api/editorRoutes';
import { launchTestApp } from './launchTestApp';

/** Launches the app as an editor, and returns it with the rows of the editor's routes. */
export async function launchEditorApp(initialRows: Partial<EditorRows> = {}) {
  const app = await launchTestApp({ user: { isEditor: true } });
  return { app, rows: addEditorRoutes(app.api, initialRows) };
}
