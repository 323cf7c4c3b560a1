import type { LinkNodeProps } from './components/LinkNodeView';
import { PublicLinkNodeScreen, PublicLinkScreen } from './screens/PublicLinkScreen';

export type PublicLinksParamList = {
  PublicLink: { token: string };
  PublicLinkNode: LinkNodeProps;
};

export const publicLinksScreens = {
  PublicLink: PublicLinkScreen,
  PublicLinkNode: PublicLinkNodeScreen,
};
