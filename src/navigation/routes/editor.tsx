export type EditorParamList = {
  Editor: undefined;
};

export const editorScreens = <></>;
