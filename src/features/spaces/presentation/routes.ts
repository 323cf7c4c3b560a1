export type SpacesParamList = {
  Spaces: undefined;
  Space: { spaceId: string };
  SpaceSettings: { spaceId: string };
};

export const spacesScreens = { Spaces: () => null, Space: () => null };
