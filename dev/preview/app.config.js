module.exports = {
  name: 'Centilitre',
  slug: 'centilitre-preview',
  scheme: 'centilitre',
  version: require('@centilitre/mobile/package.json').version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: {
    relayUrl: process.env.RELAY_URL ?? 'http://localhost:4000',
    mapboxToken: process.env.MAPBOX_TOKEN,
  },
};
