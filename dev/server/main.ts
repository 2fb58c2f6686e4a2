import { describeError } from '@centilitre/relay/describeError';

import { startFromEnvironment, waitForStopSignal } from './startFromEnvironment';

try {
  const devServer = await startFromEnvironment('127.0.0.1');
  const stopSignal = waitForStopSignal();
  console.log(`Dev server: ${devServer.url}`);
  await stopSignal;
  await devServer.stop();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
