export type EditorParamList = { Editor: { nodeId: string } };

export const editorScreens = {};
