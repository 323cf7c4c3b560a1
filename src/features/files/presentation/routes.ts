import { FileDetailScreen, type FileDetailParams } from './screens/FileDetailScreen';
import { FilePreviewScreen } from './screens/FilePreviewScreen';
import { FilesScreen } from './screens/FilesScreen';
import { FolderScreen } from './screens/FolderScreen';

export type FilesParamList = {
  Files: undefined;
  Folder: { nodeId: string };
  FileDetail: FileDetailParams;
  FilePreview: { nodeId: string };
};

export const filesScreens = {
  Files: FilesScreen,
  Folder: FolderScreen,
  FileDetail: FileDetailScreen,
  FilePreview: FilePreviewScreen,
};
