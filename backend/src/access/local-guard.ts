import type { IncomingMessage } from 'node:http';
import { networkInterfaces } from 'node:os';
import type { Config } from '../config/config';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*|cf-connecting-ip|true-client-ip)$/;

/** This machine's IPv4 addresses on its networks. */
export function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter((address) => address.family === 'IPv4' && !address.internal)
    .map(({ address }) => address);
}

function namesThisMachine(config: Config, url: string): boolean {
  const name = URL.canParse(url) ? new URL(url).hostname : '';
  return LOOPBACK_NAMES.includes(name) || (config.lan && lanAddresses().includes(name));
}

/**
 * Local mode has free plans and a demo sign-in, so it must never be reachable from outside by accident.
 * Returns why a request is refused, or `null` to let it in.
 */
export function outsiderProblem(
  config: Config,
  { headers }: Pick<IncomingMessage, 'headers'>,
): string | null {
  if (config.mode !== 'local') return null;
  const advice = 'Set APP_MODE=production to serve other people.';
  if (Object.keys(headers).some((name) => PROXY_HEADER.test(name))) {
    return `Local mode does not answer through a proxy. ${advice}`;
  }
  const ownHost = namesThisMachine(config, `http://${headers.host}`);
  const ownOrigin = headers.origin === undefined || namesThisMachine(config, headers.origin);
  return ownHost && ownOrigin ? null : `Local mode answers only on this machine's own address. ${advice}`;
}
