import { AccountScreen } from './screens/AccountScreen';
import { AppearanceScreen } from './screens/AppearanceScreen';
import { DevicesScreen } from './screens/DevicesScreen';

export type AccountParamList = { Account: undefined; Appearance: undefined; Devices: undefined };

export const accountScreens = {
  Account: AccountScreen,
  Appearance: AppearanceScreen,
  Devices: DevicesScreen,
};
