const { startDevServer } = require('./support/dev-server');

/** The fake AI model's mode is server-wide, so each Jest worker has its own server. */
module.exports = async function startServers({ maxWorkers }) {
  globalThis.devServers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startDevServer()),
  );
  process.env.TEST_SERVER_URLS = globalThis.devServers.map(({ url }) => url).join(' ');
};
