import { getStationTitle, type Coordinates, type Station } from '@centilitre/domain';
import { Platform } from 'react-native';

import type { LinkService } from '../services/links';

export const NAVIGATION_APP_IDS = ['waze', 'googleMaps', 'appleMaps', 'otherApp'] as const;
export type NavigationAppId = (typeof NAVIGATION_APP_IDS)[number];

export interface NavigationApp {
  id: NavigationAppId;
  /** Its scheme must be declared in the app's iOS and Android query lists. */
  probeUrl: string;
  /** The URL has no origin: the navigation app finds the driver's position itself. */
  buildUrl: (station: Station) => string;
}

const COORDINATE_DECIMAL_COUNT = 5;

function formatCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(',');
}

/** Opens Google Maps if it is installed, and the browser otherwise. */
export function buildWebDirectionsUrl(station: Station): string {
  const destination = encodeURIComponent(formatCoordinates(station));
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`;
}

function buildGeoUrl(station: Station): string {
  const coordinates = formatCoordinates(station);
  // Parentheses delimit the label, and `encodeURIComponent` leaves them unchanged.
  const label = encodeURIComponent(getStationTitle(station))
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

const WAZE: NavigationApp = {
  id: 'waze',
  probeUrl: 'waze://',
  buildUrl: (station) => `waze://?ll=${formatCoordinates(station)}&navigate=yes`,
};

const IOS_APPS: NavigationApp[] = [
  WAZE,
  {
    id: 'googleMaps',
    probeUrl: 'comgooglemaps://',
    buildUrl: (station) =>
      `comgooglemaps://?daddr=${formatCoordinates(station)}&directionsmode=driving`,
  },
  {
    id: 'appleMaps',
    probeUrl: 'maps://',
    buildUrl: (station) => `maps://?daddr=${formatCoordinates(station)}&dirflg=d`,
  },
];

const ANDROID_APPS: NavigationApp[] = [
  WAZE,
  // Other apps also handle `google.navigation:`, so it serves as the probe only.
  { id: 'googleMaps', probeUrl: 'google.navigation:q=0,0', buildUrl: buildWebDirectionsUrl },
  { id: 'otherApp', probeUrl: 'geo:0,0', buildUrl: buildGeoUrl },
];

/** Lists this platform's installed navigation apps, with `firstAppId` first. */
export async function listInstalledApps(
  links: LinkService,
  firstAppId: NavigationAppId | null,
): Promise<NavigationApp[]> {
  const apps = Platform.OS === 'android' ? ANDROID_APPS : IOS_APPS;
  // iOS rejects, instead of resolving to false, when it refuses to tell.
  const probeResults = await Promise.all(
    apps.map((app) => links.canOpenUrl(app.probeUrl).catch(() => false)),
  );
  const installedApps = apps.filter((_app, appIndex) => probeResults[appIndex]);
  return [
    ...installedApps.filter((app) => app.id === firstAppId),
    ...installedApps.filter((app) => app.id !== firstAppId),
  ];
}
