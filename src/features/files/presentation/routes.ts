export type FilesParamList = {
  Files: undefined;
  Folder: { nodeId: string };
  FileDetail: { nodeId: string; tab?: 'overview' | 'comments' | 'versions' };
};

export const filesScreens = { Files: () => null, Folder: () => null };
