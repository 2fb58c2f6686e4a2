require('tsx/cjs');

const { createExpoConfig } = require('@centilitre/mobile/native/createExpoConfig');

module.exports = createExpoConfig({
  name: 'Centilitre Dev',
  applicationId: 'fr.centilitre.app.dev',
  relayUrl: process.env.RELAY_URL ?? 'http://localhost:4000',
  apsEnvironment: 'development',
});
