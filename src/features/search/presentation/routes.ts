import { SearchScreen } from './screens/SearchScreen';

export type SearchParamList = { Search: undefined };

export const searchScreens = { Search: SearchScreen };
