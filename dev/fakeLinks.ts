import type { LinkService } from '@centilitre/mobile/src/services/links';

export interface FakeLinks extends LinkService {
  /** The URL schemes that an installed app handles. */
  installedSchemes: string[];
  /** Makes `openUrl` reject even for an installed scheme. */
  isFailing: boolean;
  openedUrls: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
}

export function createFakeLinks(): FakeLinks {
  const isInstalled = (url: string): boolean =>
    fake.installedSchemes.some((scheme) => url.startsWith(`${scheme}:`));

  const fake: FakeLinks = {
    installedSchemes: ['https', 'waze', 'comgooglemaps', 'google.navigation', 'maps', 'geo'],
    isFailing: false,
    openedUrls: [],
    sharedTexts: [],
    settingsOpenCount: 0,
    canOpenUrl: async (url) => isInstalled(url),
    async openUrl(url) {
      if (fake.isFailing || !isInstalled(url)) throw new Error(`no app opens url ${url}`);
      fake.openedUrls.push(url);
    },
    async openSettings() {
      fake.settingsOpenCount++;
    },
    async shareText(message) {
      fake.sharedTexts.push(message);
    },
  };
  return fake;
}
