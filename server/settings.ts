import path from 'node:path';
import { z } from 'zod';
import { createIdentityProviders } from './auth/settings';
import { createBillingOptions } from './billing/options';
import type { ServerOptions } from './createServer';
import { listVariableSchema, parseEnvironment } from './environment';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  SIGNING_SECRET: z.string().min(32).optional(),
  TRUSTED_PROXIES: listVariableSchema.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

interface Settings {
  host: string;
  port: number;
  serverOptions: ServerOptions;
}

/** Throws an error that names each missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = parseEnvironment(settingsSchema, environment);
  const now = (): Date => new Date();
  return {
    host: variables.HOST,
    port: variables.PORT,
    serverOptions: {
      databaseUrl: variables.DATABASE_URL,
      databasePoolSize: variables.DATABASE_POOL_SIZE,
      mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
      signingSecret: variables.SIGNING_SECRET,
      trustedProxies: variables.TRUSTED_PROXIES,
      log: { level: variables.LOG_LEVEL },
      identityProviders: createIdentityProviders(environment, now),
      billing: createBillingOptions(environment, now),
      now,
    },
  };
}
