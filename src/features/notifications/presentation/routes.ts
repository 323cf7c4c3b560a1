import { NotificationsScreen } from './screens/NotificationsScreen';

export type NotificationsParamList = { Notifications: undefined };

export const notificationsScreens = { Notifications: NotificationsScreen };
