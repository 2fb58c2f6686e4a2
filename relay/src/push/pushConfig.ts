import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { ApnsEnvironment } from './pushSender';

type Environment = Record<string, string | undefined>;

export interface ApnsConfig {
  privateKey: string;
  keyId: string;
  teamId: string;
  topic: string;
  urls: Record<ApnsEnvironment, URL>;
  /** Replaces the system's certificate authorities. */
  caCertificate: string | null;
}

export interface FcmConfig {
  projectId: string;
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
  baseUrl: URL;
}

/** A platform without credentials is null. */
export interface PushConfig {
  apns: ApnsConfig | null;
  fcm: FcmConfig | null;
}

const APNS_CREDENTIAL_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'];

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

/** @throws Error naming the variable, without quoting the file, which holds a secret. */
function readCredentialFile<Result>(
  environment: Environment,
  name: string,
  expectedContent: string,
  parse: (text: string) => Result,
): Result {
  const filePath = environment[name] ?? '';
  try {
    return parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    const problem = syscall ? `cannot be read (${code})` : `is not ${expectedContent}`;
    throw new Error(`${name}: ${filePath} ${problem}`);
  }
}

function checkPrivateKey(pem: string, expectedType: 'ec' | 'rsa'): string {
  if (createPrivateKey(pem).asymmetricKeyType !== expectedType) {
    throw new Error(`key type must be ${expectedType}`);
  }
  return pem;
}

function readUrl(environment: Environment, name: string, defaultUrl: string): URL {
  const url = environment[name] || defaultUrl;
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Error(`${name} must be an HTTP URL, received ${url}`);
  }
  return new URL(url);
}

function loadApnsConfig(environment: Environment): ApnsConfig | null {
  const missingNames = APNS_CREDENTIAL_NAMES.filter((name) => !environment[name]);
  if (missingNames.length === APNS_CREDENTIAL_NAMES.length) return null;

  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC, APNS_CA_FILE } = environment;
  if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_TOPIC) {
    throw new Error(`APNs credentials are incomplete: set ${missingNames.join(', ')}`);
  }
  return {
    privateKey: readCredentialFile(environment, 'APNS_KEY_FILE', 'an APNs .p8 key', (pem) =>
      checkPrivateKey(pem, 'ec'),
    ),
    keyId: APNS_KEY_ID,
    teamId: APNS_TEAM_ID,
    topic: APNS_TOPIC,
    urls: {
      production: readUrl(environment, 'APNS_PRODUCTION_URL', 'https://api.push.apple.com'),
      sandbox: readUrl(environment, 'APNS_SANDBOX_URL', 'https://api.sandbox.push.apple.com'),
    },
    caCertificate: APNS_CA_FILE
      ? readCredentialFile(environment, 'APNS_CA_FILE', 'a PEM certificate', String)
      : null,
  };
}

function parseServiceAccount(json: string): Omit<FcmConfig, 'baseUrl'> {
  const account = serviceAccountSchema.parse(JSON.parse(json));
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: checkPrivateKey(account.private_key, 'rsa'),
    tokenUrl: account.token_uri,
  };
}

function loadFcmConfig(environment: Environment): FcmConfig | null {
  if (!environment.FCM_SERVICE_ACCOUNT_FILE) return null;
  return {
    ...readCredentialFile(
      environment,
      'FCM_SERVICE_ACCOUNT_FILE',
      'a service account key with project_id, client_email, private_key and token_uri',
      parseServiceAccount,
    ),
    baseUrl: readUrl(environment, 'FCM_BASE_URL', 'https://fcm.googleapis.com'),
  };
}

/** @throws Error naming the variable that is missing or invalid. */
export function loadPushConfig(environment: Environment): PushConfig {
  return { apns: loadApnsConfig(environment), fcm: loadFcmConfig(environment) };
}
