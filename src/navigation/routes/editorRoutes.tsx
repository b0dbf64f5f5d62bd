export type EditorParamList = {
  Editor: undefined;
};

export const editorRoutes = <></>;
