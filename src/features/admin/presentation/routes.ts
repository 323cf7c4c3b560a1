export type AdminParamList = { AdminPortal: undefined };

export const adminScreens = {};
