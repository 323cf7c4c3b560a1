export type TrashParamList = { Trash: { spaceId?: string } };

export const trashScreens = {};
