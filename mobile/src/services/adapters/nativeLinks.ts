import { Linking, Share } from 'react-native';

import type { LinkService } from '../links';

export const nativeLinks: LinkService = {
  canOpenUrl: (url) => Linking.canOpenURL(url),
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
