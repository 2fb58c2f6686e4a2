const createMetroConfig = require('@centilitre/mobile/createMetro.config');

module.exports = {
  ...createMetroConfig(__dirname),
  // On the web, Babel inlines the app's configuration, so cached modules hold these values.
  cacheVersion: `${process.env.RELAY_URL} ${process.env.MAPBOX_TOKEN}`,
};
