export type SyncParamList = { Uploads: undefined };

export const syncScreens = {};
