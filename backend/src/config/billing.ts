import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Mode } from './mode';

export interface AppStoreSettings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
  url: string;
  sandboxUrl: string;
}

export interface GooglePlaySettings {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  url: string;
}

export interface BillingConfig {
  appStore: AppStoreSettings | undefined;
  googlePlay: GooglePlaySettings | undefined;
  termsUrl: string | null;
  privacyUrl: string | null;
}

const needed = z.string({ error: 'is required with the other settings of its store' });

/** A setting that names a file, parsed into what the file holds. */
function fileOf<T>(what: string, read: (bytes: Buffer) => T): z.ZodType<T> {
  return needed.transform((file, context) => {
    try {
      return read(readFileSync(file));
    } catch {
      context.addIssue(`must name a readable file with ${what}`);
      return z.NEVER;
    }
  });
}

function privateKey(pem: Buffer | string, type: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new Error(`Expected an ${type} key`);
  return key;
}

function appStoreFrom(address: z.ZodType<string>): z.ZodType<AppStoreSettings> {
  return z
    .object({
      APP_STORE_BUNDLE_ID: needed,
      APP_STORE_ISSUER_ID: needed,
      APP_STORE_KEY_ID: needed,
      APP_STORE_KEY_FILE: fileOf('an In-App Purchase key (.p8)', (bytes) => privateKey(bytes, 'ec')),
      APP_STORE_ROOT_FILE: fileOf("Apple's root certificate", (bytes) => new X509Certificate(bytes)),
      APP_STORE_URL: address.default('https://api.storekit.apple.com'),
      APP_STORE_SANDBOX_URL: address.default('https://api.storekit-sandbox.apple.com'),
    })
    .transform((set) => ({
      bundleId: set.APP_STORE_BUNDLE_ID,
      issuerId: set.APP_STORE_ISSUER_ID,
      keyId: set.APP_STORE_KEY_ID,
      privateKey: set.APP_STORE_KEY_FILE,
      rootCertificate: set.APP_STORE_ROOT_FILE,
      url: set.APP_STORE_URL,
      sandboxUrl: set.APP_STORE_SANDBOX_URL,
    }));
}

function googlePlayFrom(address: z.ZodType<string>): z.ZodType<GooglePlaySettings> {
  const account = z.object({
    client_email: z.string(),
    private_key: z.string().transform((pem) => privateKey(pem, 'rsa')),
    token_uri: address,
  });
  return z
    .object({
      GOOGLE_PLAY_PACKAGE: needed.regex(/^\w+(\.\w+)+$/, 'must be a package name'),
      GOOGLE_PLAY_KEY_FILE: fileOf("a service account's JSON key", (bytes) =>
        account.parse(JSON.parse(bytes.toString())),
      ),
      GOOGLE_PLAY_URL: address.default('https://androidpublisher.googleapis.com'),
    })
    .transform(({ GOOGLE_PLAY_PACKAGE, GOOGLE_PLAY_KEY_FILE: key, GOOGLE_PLAY_URL }) => ({
      packageName: GOOGLE_PLAY_PACKAGE,
      clientEmail: key.client_email,
      privateKey: key.private_key,
      tokenUrl: key.token_uri,
      url: GOOGLE_PLAY_URL,
    }));
}

/** Parses the environment's variables (empty ones removed). Any setting of a store switches that store on. */
export function billingSettings(mode: Mode): z.ZodType<BillingConfig> {
  const link = z.url({
    protocol: mode === 'production' ? /^https$/ : /^https?$/,
    error: 'must be an address that starts with https://',
  });
  const address = link.transform((url) => url.replace(/\/$/, ''));

  return z.record(z.string(), z.unknown()).transform((set, context) => {
    function read<T>(shape: z.ZodType<T>): T | undefined {
      const { data, error } = shape.safeParse(set);
      for (const { path, message } of error?.issues ?? [])
        context.addIssue({ code: 'custom', path, message });
      return data;
    }
    const mentions = (prefix: string): boolean => Object.keys(set).some((name) => name.startsWith(prefix));
    const apple = mentions('APP_STORE_');
    const google = mentions('GOOGLE_PLAY_');
    // Both stores require these links wherever a subscription is offered.
    const legal = mode === 'production' && (apple || google) ? link : link.optional();
    const links = read(z.object({ TERMS_URL: legal, PRIVACY_URL: legal }));
    return {
      appStore: apple ? read(appStoreFrom(address)) : undefined,
      googlePlay: google ? read(googlePlayFrom(address)) : undefined,
      termsUrl: links?.TERMS_URL ?? null,
      privacyUrl: links?.PRIVACY_URL ?? null,
    };
  });
}
