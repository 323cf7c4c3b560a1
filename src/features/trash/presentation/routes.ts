import { TrashScreen } from './screens/TrashScreen';

export type TrashParamList = { Trash: { spaceId?: string } };

export const trashScreens = { Trash: TrashScreen };
