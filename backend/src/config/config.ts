import { accessSync, constants, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { email } from '@agency/core/accounts/api';
import { z } from 'zod';
import { billingSettings } from './billing';
import type { Mode } from './mode';
import { portalSettings } from './portal';

type Environment = Record<string, string | undefined>;

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(list: string): boolean {
  return list
    .split(',')
    .map((entry) => entry.trim())
    .every((entry) => proxyAddress.safeParse(entry).success && !entry.endsWith('/0'));
}

const newAgencies = z.union(
  [
    z.literal('open'),
    z
      .string()
      .transform((list) => (list === 'closed' ? [] : list.split(',')))
      .pipe(z.array(email)),
  ],
  { error: 'must be open, closed, or the e-mail addresses of those who may create one' },
);

const serverSettings = ((mode: Mode) => {
  const inProduction = <T extends z.ZodType>(setting: T): T | z.ZodOptional<T> =>
    mode === 'production' ? setting : setting.optional();
  const required = { error: 'is required in production' };
  return z.object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(4400),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(path.join(homedir(), '.live-agency')),
    BACKUP_DIR: z.string().optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
    PUBLIC_URL: inProduction(
      z
        .string(required)
        .regex(
          mode === 'production' ? /^https:\/\/[^/\s?#@]+\/?$/ : /^https?:\/\/[^/\s?#@]+\/?$/,
          'must be an address with no path, such as https://agency.example.com',
        )
        .refine((address) => URL.canParse(address), 'is not an address'),
    ),
    APP_SECRET: inProduction(
      z
        .string(required)
        .refine(
          (secret) => secret.length >= 32 && new Set(secret).size >= 12,
          'must be at least 32 random characters: try `openssl rand -base64 32`',
        ),
    ),
    SMTP_URL: inProduction(
      z.string(required).pipe(z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })),
    ),
    MAIL_FROM: inProduction(z.string(required).includes('@', { error: 'must hold an e-mail address' })),
    TRUST_PROXY: z
      .string()
      .refine(isAddressList, 'must list the addresses or ranges of your proxies')
      .optional(),
    NEW_AGENCIES: newAgencies.default('open'),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default(mode === 'local' ? 'warn' : 'info'),
  });
}) satisfies (mode: Mode) => z.ZodType;

export interface Config {
  mode: Mode;
  port: number;
  host: string;
  /** Local mode, opened to a phone on the same network. */
  lan: boolean;
  dataDir: string;
  backupDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  secret: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  trustProxy: string | undefined;
  /** Who may create an agency: anyone, or only those who have confirmed one of these addresses. */
  newAgencies: 'open' | string[];
  logLevel: string;
  portal: z.output<ReturnType<typeof portalSettings>>;
  billing: z.output<ReturnType<typeof billingSettings>>;
}

/** A fault of set-up that the operator can mend. The command line prints it without a stack. */
export class SetupError extends Error {}

export function ensureWritable(folder: string, setting: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (cause) {
    throw new SetupError(`${setting} (${folder}) is not a folder that this user can write to`, { cause });
  }
}

/** Reads every setting, or throws one error that names each unsafe or unreadable one. */
export function loadConfig(environment: Environment, { lan = false } = {}): Config {
  const set = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const mode = set.APP_MODE ?? (set.NODE_ENV === 'production' ? 'production' : 'local');
  if (mode !== 'local' && mode !== 'production') throw new SetupError('APP_MODE must be local or production');

  const server = serverSettings(mode).safeParse(set);
  const portal = portalSettings(mode).safeParse(set);
  const billing = billingSettings(mode).safeParse(set);
  const problems = [server, portal, billing].flatMap(
    (result) => result.error?.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`.trim()) ?? [],
  );
  if (mode === 'local' && set.TRUST_PROXY) problems.push('TRUST_PROXY needs APP_MODE=production');
  if (mode === 'production' && lan) problems.push('--lan is for local mode; set HOST instead');
  if (!server.success || !portal.success || !billing.success || problems.length > 0) {
    throw new SetupError(`These settings need mending:\n${problems.map((line) => `  ${line}`).join('\n')}`);
  }

  const settings = server.data;
  const dataDir = path.resolve(settings.DATA_DIR);
  const localHost = lan ? '0.0.0.0' : '127.0.0.1';
  return {
    mode,
    port: settings.PORT,
    host: mode === 'local' ? localHost : settings.HOST,
    lan,
    dataDir,
    backupDir: path.resolve(settings.BACKUP_DIR ?? path.join(dataDir, 'backups')),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).origin,
    secret: settings.APP_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? 'agency@localhost',
    // Production needs HTTPS, so whatever connects from this machine is the proxy that provides it.
    trustProxy: settings.TRUST_PROXY ?? (mode === 'production' ? 'loopback' : undefined),
    newAgencies: settings.NEW_AGENCIES,
    logLevel: settings.LOG_LEVEL,
    portal: portal.data,
    billing: billing.data,
  };
}
