const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startBackend() {
  const backend = fork(path.join(__dirname, 'backend.mts'), { execArgv: ['--import', 'tsx'] });
  const { url, visits } = await new Promise((resolve, reject) => {
    backend.once('message', resolve).once('exit', () => reject(new Error('The test backend did not start')));
  });
  globalThis.backend = backend;
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  process.env.SCREEN_VISITS = JSON.stringify(visits);
};
