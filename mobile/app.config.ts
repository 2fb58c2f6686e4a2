import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Centilitre',
  slug: 'centilitre',
  scheme: 'centilitre',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'fr.centilitre.app' },
  android: { package: 'fr.centilitre.app' },
  plugins: ['expo-router', '@maplibre/maplibre-react-native'],
  extra: { relayUrl: process.env.RELAY_URL, mapboxToken: process.env.MAPBOX_TOKEN },
};

export default config;
