// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createExpoConfig } from './native/createExpoConfig';

const relayUrl = process.env.RELAY_URL ?? '';
if (URL.parse(relayUrl)?.protocol !== 'https:') {
  throw new Error(`RELAY_URL must be an https URL in a release, received "${relayUrl}"`);
}

export default createExpoConfig({
  name: 'Centilitre',
  applicationId: 'fr.centilitre.app',
  relayUrl,
  apsEnvironment: 'production',
});
