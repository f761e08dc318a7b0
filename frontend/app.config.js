// Lets the phone app open the server's sign-in, confirmation and invite links. See docs/phone.md.
const LINKED_PATHS = ['/magic', '/confirm', '/join'];

module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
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
