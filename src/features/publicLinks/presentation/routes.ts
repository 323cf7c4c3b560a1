export type PublicLinksParamList = { PublicLink: { token: string } };

export const publicLinksScreens = {};
