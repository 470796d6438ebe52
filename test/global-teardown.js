module.exports = () => Promise.all(globalThis.devServers.map((server) => server.stop()));
