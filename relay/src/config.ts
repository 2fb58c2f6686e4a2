import { existsSync } from 'node:fs';

import { SECOND_MS } from '@centilitre/domain';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

export interface RelayConfig {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: LevelWithSilent;
  feedBaseUrl: string;
  feedTimeoutMs: number;
  isPollingEnabled: boolean;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  /** Requests per minute from one IP address. */
  rateLimitPerMinute: number;
}

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, for example postgres://user:password@localhost:5432/centilitre')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  FEED_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://donnees.roulez-eco.fr/opendata/'),
  FEED_TIMEOUT_SECONDS: z.coerce.number().positive().max(80).default(30),
  POLLING_ENABLED: z.stringbool().default(true),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
});

/**
 * An empty variable counts as unset.
 *
 * @throws Error naming each invalid variable.
 */
export function loadConfig(environment: Record<string, string | undefined>): RelayConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`invalid configuration: ${issues.join('; ')}`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    feedBaseUrl: variables.FEED_BASE_URL,
    feedTimeoutMs: Math.ceil(variables.FEED_TIMEOUT_SECONDS * SECOND_MS),
    isPollingEnabled: variables.POLLING_ENABLED,
    trustedProxies: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
  };
}

/** Returns the process's variables, completed by those of `.env` in the working directory. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}
