const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');

const SERVER_DIRECTORY = path.resolve('server');
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Starts the development server on a temporary database, which `stop` drops. */
async function startDevServer(extraArguments = []) {
  const port = await findFreePort();
  const serverProcess = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev', '--temporary-database', '--port', String(port), ...extraArguments],
    { cwd: SERVER_DIRECTORY },
  );
  const exit = once(serverProcess, 'exit');
  let output = '';
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on('data', (chunk) => (output = (output + chunk).slice(-2000)));
  }

  async function stop() {
    serverProcess.kill('SIGTERM');
    await exit;
  }

  const url = `http://127.0.0.1:${port}`;
  while (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return { url, stop };
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The development server exited:\n${output}`);
}

module.exports = { startDevServer };
