import { SpaceScreen } from './screens/SpaceScreen';
import { SpaceSettingsScreen } from './screens/SpaceSettingsScreen';
import { SpacesScreen } from './screens/SpacesScreen';

export type SpacesParamList = {
  Spaces: undefined;
  Space: { spaceId: string };
  SpaceSettings: { spaceId: string };
};

export const spacesScreens = {
  Spaces: SpacesScreen,
  Space: SpaceScreen,
  SpaceSettings: SpaceSettingsScreen,
};
