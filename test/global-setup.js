const { startDevServer, stopDevServers } = require('./support/dev-servers');

/** The fake AI model's mode is server-wide, so each Jest worker has its own server. */
module.exports = async function startServers({ maxWorkers }) {
  const urls = await Promise.all(Array.from({ length: maxWorkers }, startDevServer));
  process.env.TEST_SERVER_URLS = urls.join(' ');
  globalThis.stopDevServers = stopDevServers;
};
