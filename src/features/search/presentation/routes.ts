export type SearchParamList = { Search: undefined };

export const searchScreens = { Search: () => null };
