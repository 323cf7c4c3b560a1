import { UploadsScreen } from '@/features/uploads/presentation/screens/UploadsScreen';

export type SyncParamList = { Uploads: undefined };

export const syncScreens = { Uploads: UploadsScreen };
