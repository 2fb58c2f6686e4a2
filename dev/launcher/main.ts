import { describeError } from '@centilitre/relay/describeError';

import {
  readFreePort,
  startFromEnvironment,
  waitForStopSignal,
} from '../server/startFromEnvironment';
import { startExpo } from './expoProcess';
import { findLanAddress } from './lanAddress';

const DEFAULT_EXPO_PORT = 8081;

interface LaunchTarget {
  label: string;
  projectDirectory: URL;
  listenHost: string;
  /** The address at which the app reaches this computer. */
  publicHost: string;
  expoFlags: string[];
}

function getLaunchTarget(name: string | undefined): LaunchTarget {
  switch (name) {
    case 'preview':
      return {
        label: 'Preview:   ',
        projectDirectory: new URL('../preview/', import.meta.url),
        listenHost: '127.0.0.1',
        publicHost: '127.0.0.1',
        expoFlags: ['--web', '--localhost'],
      };
    case 'phone':
      return {
        label: 'Metro:     ',
        projectDirectory: new URL('../phone/', import.meta.url),
        listenHost: '0.0.0.0',
        publicHost: findLanAddress(),
        expoFlags: ['--dev-client', '--lan'],
      };
    default:
      throw new Error(`the argument must be preview or phone, received ${name}`);
  }
}

/** Runs the dev server and Expo until a stop signal, or until Expo exits. */
async function runLauncher(target: LaunchTarget): Promise<void> {
  const { label, projectDirectory, listenHost, publicHost, expoFlags } = target;
  const expoPort = await readFreePort('PREVIEW_PORT', DEFAULT_EXPO_PORT, listenHost);
  const devServer = await startFromEnvironment(listenHost);
  const relayUrl = `http://${publicHost}:${new URL(devServer.url).port}`;

  const stopSignal = waitForStopSignal();
  const expo = startExpo({
    projectDirectory,
    port: expoPort,
    flags: expoFlags,
    environment: { RELAY_URL: relayUrl, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
  });
  try {
    if (await Promise.race([stopSignal, expo.waitUntilReady()])) {
      console.log(`\nDev server: ${relayUrl}\n${label} http://${publicHost}:${expoPort}\n`);
    }
    const exitCode = await Promise.race([stopSignal.then(() => 0), expo.exit]);
    if (exitCode !== 0) throw new Error(`Expo stopped unexpectedly (${exitCode})`);
  } finally {
    await Promise.all([expo.stop(), devServer.stop()]);
  }
}

try {
  await runLauncher(getLaunchTarget(process.argv[2]));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
