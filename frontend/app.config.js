const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

// Lets the phone app open the server's sign-in, confirmation and invite links. See docs/phone.md.
const LINKED_PATHS = ['/magic', '/confirm', '/join'];

module.exports = ({ config }) => {
  // `expo prebuild` runs in development mode, and so does not read this file for itself.
  const release = parseEnv(readFileSync(path.join(__dirname, '.env.production'), 'utf8'));
  const server = process.env.EXPO_PUBLIC_SERVER_URL ?? release.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith('https://')) return config;
  const { hostname: host } = new URL(server);
  const data = LINKED_PATHS.map((path) => ({ scheme: 'https', host, path }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
};
