import { EditorCommentsScreen } from './screens/EditorCommentsScreen';
import { EditorScreen } from './screens/EditorScreen';

export type EditorParamList = { Editor: { nodeId: string }; EditorComments: { nodeId: string } };

export const editorScreens = { Editor: EditorScreen, EditorComments: EditorCommentsScreen };
