export type AccountParamList = { Account: undefined };

export const accountScreens = { Account: () => null };
