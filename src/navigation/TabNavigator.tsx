import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainerRefContext, type RouteProp } from '@react-navigation/native';
import { use, useState } from 'react';

import { Icon, type IconName } from '@/components';
import { CreateSheet } from '@/features/files/presentation/components/CreateSheet';
import { getRouteFolderId } from '@/features/files/presentation/routeFolders';
import { useCommonTranslation } from '@/infrastructure/localization';

import { tabScreens, type TabParamList } from './screens';
import { ScreenStack } from './ScreenStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'FilesTab', titleKey: 'tabs.files', icon: 'folder' },
  { name: 'SpacesTab', titleKey: 'tabs.spaces', icon: 'groups' },
  { name: 'SearchTab', titleKey: 'tabs.search', icon: 'search' },
  { name: 'AccountTab', titleKey: 'tabs.account', icon: 'person' },
] as const satisfies { name: keyof TabParamList; titleKey: string; icon: IconName }[];

export function TabNavigator() {
  const t = useCommonTranslation();
  const container = use(NavigationContainerRefContext);
  const [createTarget, setCreateTarget] = useState<{ folderId?: string } | null>(null);

  function openCreateSheet() {
    const route = container?.getCurrentRoute();
    setCreateTarget({ folderId: route && getRouteFolderId(route.key) });
  }

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onCreate={openCreateSheet} />}
      >
        {TABS.map(({ name, titleKey, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={TabStack}
            options={{
              title: t(titleKey),
              tabBarIcon: ({ color }) => <Icon name={icon} size={26} tint={color} />,
            }}
          />
        ))}
      </Tab.Navigator>
      {createTarget && <CreateSheet {...createTarget} onClose={() => setCreateTarget(null)} />}
    </>
  );
}

function TabStack({ route }: { route: RouteProp<TabParamList> }) {
  return <ScreenStack screens={tabScreens[route.name]} />;
}
