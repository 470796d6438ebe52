module.exports = () => globalThis.stopDevServers();
