import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generate as generateCertificate } from 'selfsigned';

import { startApnsServer } from './apnsServer';
import { FCM_PROJECT_ID, OAUTH_TOKEN_PATH, startFcmServer, type FcmServer } from './fcmServer';
import type { ProviderServer } from './providerServer';

const IP_ADDRESS_NAME_TYPE = 7;

export interface PushProviders {
  apns: ProviderServer;
  apnsSandbox: ProviderServer;
  fcm: FcmServer;
  /** Verifies the relay's APNs provider tokens. */
  apnsPublicKey: KeyObject;
  /** The relay's push settings, with every address on loopback. */
  environment: Record<string, string>;
  close: () => Promise<void>;
}

async function generateLoopbackCertificate(): Promise<{ key: string; cert: string }> {
  const certificate = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return { key: certificate.private, cert: certificate.cert };
}

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Starts loopback APNs and FCM servers, and writes new credentials to a temporary directory. */
export async function startPushProviders(): Promise<PushProviders> {
  const tls = await generateLoopbackCertificate();
  const apns = await startApnsServer(tls);
  const apnsSandbox = await startApnsServer(tls);
  const fcm = await startFcmServer();

  const directory = await mkdtemp(path.join(tmpdir(), 'centilitre-push-'));
  async function writeCredentialFile(fileName: string, content: string): Promise<string> {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content);
    return filePath;
  }

  const apnsKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const serviceAccount = JSON.stringify({
    type: 'service_account',
    project_id: FCM_PROJECT_ID,
    client_email: 'relay@centilitre.test',
    private_key: exportPem(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
    token_uri: fcm.url + OAUTH_TOKEN_PATH,
  });

  return {
    apns,
    apnsSandbox,
    fcm,
    apnsPublicKey: apnsKeyPair.publicKey,
    environment: {
      APNS_KEY_FILE: await writeCredentialFile('apns.p8', exportPem(apnsKeyPair.privateKey)),
      APNS_KEY_ID: 'TESTKEY123',
      APNS_TEAM_ID: 'TESTTEAM12',
      APNS_TOPIC: 'test.centilitre.app',
      APNS_PRODUCTION_URL: apns.url,
      APNS_SANDBOX_URL: apnsSandbox.url,
      APNS_CA_FILE: await writeCredentialFile('apns-ca.pem', tls.cert),
      FCM_SERVICE_ACCOUNT_FILE: await writeCredentialFile('fcm.json', serviceAccount),
      FCM_BASE_URL: fcm.url,
    },
    async close() {
      await Promise.all([apns.close(), apnsSandbox.close(), fcm.close()]);
      await rm(directory, { recursive: true });
    },
  };
}
