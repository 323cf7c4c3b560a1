import type { NavigatorScreenParams } from '@react-navigation/native';

import { accountScreens, type AccountParamList } from '@/features/account/presentation/routes';
import { adminScreens, type AdminParamList } from '@/features/admin/presentation/routes';
import {
  assignmentsScreens,
  type AssignmentsParamList,
} from '@/features/assignments/presentation/routes';
import { authScreens, type AuthParamList } from '@/features/auth/presentation/routes';
import { editorScreens, type EditorParamList } from '@/features/editor/presentation/routes';
import { filesScreens, type FilesParamList } from '@/features/files/presentation/routes';
import {
  notificationsScreens,
  type NotificationsParamList,
} from '@/features/notifications/presentation/routes';
import {
  publicLinksScreens,
  type PublicLinksParamList,
} from '@/features/publicLinks/presentation/routes';
import { searchScreens, type SearchParamList } from '@/features/search/presentation/routes';
import { spacesScreens, type SpacesParamList } from '@/features/spaces/presentation/routes';
import { syncScreens, type SyncParamList } from '@/features/sync/presentation/routes';
import { trashScreens, type TrashParamList } from '@/features/trash/presentation/routes';

export type TabParamList = Record<
  'FilesTab' | 'SpacesTab' | 'SearchTab' | 'AccountTab',
  NavigatorScreenParams<FilesParamList & SpacesParamList> | undefined
>;

export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AdminParamList &
  AssignmentsParamList &
  AuthParamList &
  EditorParamList &
  FilesParamList &
  NotificationsParamList &
  PublicLinksParamList &
  SearchParamList &
  SpacesParamList &
  SyncParamList &
  TrashParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends AppParamList {}
  }
}

const { Files, Spaces, Search, Account, ...rootScreens } = {
  ...accountScreens,
  ...adminScreens,
  ...assignmentsScreens,
  ...editorScreens,
  ...filesScreens,
  ...notificationsScreens,
  ...publicLinksScreens,
  ...searchScreens,
  ...spacesScreens,
  ...syncScreens,
  ...trashScreens,
};

/** These are registered in the tabs too, where they open without covering the tab bar. */
const browsingScreens = { Folder: rootScreens.Folder, Space: rootScreens.Space };

/** The first screen of each map is the initial route of its stack. */
export const tabScreens = {
  FilesTab: { Files, ...browsingScreens },
  SpacesTab: { Spaces, ...browsingScreens },
  SearchTab: { Search, ...browsingScreens },
  AccountTab: { Account },
};

export const signedInScreens = rootScreens;

export const signedOutScreens = { ...authScreens, ...publicLinksScreens };
