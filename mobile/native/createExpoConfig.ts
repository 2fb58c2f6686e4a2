import path from 'node:path';

import { PUSH_CHANNEL_IDS } from '@centilitre/domain';
import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { PALETTES } from '../src/theme/tokens';
import { ANDROID_BLOCKED_PERMISSIONS, IOS_PRIVACY_MANIFEST, LOCATION_USAGE_TEXTS } from './privacy';

const IOS_NAVIGATION_SCHEMES = ['maps', 'comgooglemaps', 'waze'];
const ANDROID_NAVIGATION_SCHEMES = ['geo', 'google.navigation', 'waze'];

interface ExpoConfigOptions {
  name: string;
  applicationId: string;
  relayUrl: string;
  apsEnvironment: 'development' | 'production';
}

/** Absolute, because the development build has another project root. */
function resolveAppFile(relativePath: string): string {
  return path.join(__dirname, '..', relativePath);
}

function resolveIcon(name: string): string {
  return resolveAppFile(`assets/icons/${name}.png`);
}

function listPlugins({ apsEnvironment }: ExpoConfigOptions): ExpoConfig['plugins'] {
  const navigationIntents = ANDROID_NAVIGATION_SCHEMES.map((scheme) => ({
    action: 'VIEW',
    data: { scheme },
  }));
  return [
    ['expo-router', { sitemap: false }],
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_USAGE_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE_TEXTS.fr,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: resolveIcon('notification'),
        color: PALETTES.light.accent,
        defaultChannel: PUSH_CHANNEL_IDS.audible,
        mode: apsEnvironment,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveIcon('splash-light'),
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { image: resolveIcon('splash-dark'), backgroundColor: PALETTES.dark.background },
      },
    ],
    ['expo-build-properties', { android: { manifestQueries: { intent: navigationIntents } } }],
    resolveAppFile('plugins/withAndroidPrivacy.js'),
    resolveAppFile('plugins/withAsyncStorageCapacity.js'),
    resolveAppFile('plugins/withMapGlyphs.js'),
  ];
}

/** The native configuration shared by the release and the development build. */
export function createExpoConfig(options: ExpoConfigOptions): ExpoConfig {
  const localeEntries = Object.entries(LOCATION_USAGE_TEXTS).map(([locale, text]) => [
    locale,
    { ios: { NSLocationWhenInUseUsageDescription: text } },
  ]);
  return {
    name: options.name,
    slug: 'centilitre',
    scheme: 'centilitre',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveIcon('icon'),
    primaryColor: PALETTES.light.accent,
    locales: Object.fromEntries(localeEntries),
    updates: { enabled: false },
    ios: {
      bundleIdentifier: options.applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { LSApplicationQueriesSchemes: IOS_NAVIGATION_SCHEMES },
      privacyManifests: IOS_PRIVACY_MANIFEST,
    },
    android: {
      package: options.applicationId,
      allowBackup: false,
      blockedPermissions: ANDROID_BLOCKED_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: resolveIcon('adaptive-foreground'),
        monochromeImage: resolveIcon('adaptive-foreground'),
        backgroundColor: PALETTES.light.accent,
      },
    },
    plugins: listPlugins(options),
    extra: { relayUrl: options.relayUrl, mapboxToken: readMapboxToken() },
  };
}

/** The token is embedded in the app, where anyone can read it. */
function readMapboxToken(): string | undefined {
  const token = process.env.MAPBOX_TOKEN;
  if (token && !token.startsWith('pk.')) {
    throw new Error('MAPBOX_TOKEN must be a public token, which starts with "pk."');
  }
  return token;
}
