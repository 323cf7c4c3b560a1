import { AdminAuditScreen } from './screens/AdminAuditScreen';
import { AdminLinksScreen } from './screens/AdminLinksScreen';
import { AdminPortalScreen } from './screens/AdminPortalScreen';
import { AdminSettingsScreen } from './screens/AdminSettingsScreen';
import { AdminSpacesScreen } from './screens/AdminSpacesScreen';
import { AdminUsersScreen, type AdminUsersParams } from './screens/AdminUsersScreen';

export type AdminParamList = {
  AdminPortal: undefined;
  AdminSettings: { schoolId: string };
  AdminUsers: AdminUsersParams;
  AdminSpaces: { schoolId: string };
  AdminLinks: { schoolId: string };
  AdminAudit: { schoolId: string };
};

export const adminScreens = {
  AdminPortal: AdminPortalScreen,
  AdminSettings: AdminSettingsScreen,
  AdminUsers: AdminUsersScreen,
  AdminSpaces: AdminSpacesScreen,
  AdminLinks: AdminLinksScreen,
  AdminAudit: AdminAuditScreen,
};
