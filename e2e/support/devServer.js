import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import readline from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const DEV_SERVER_BINARY = path.join(SERVER_DIRECTORY, 'dist/devserver');

/** Starts the Go dev server on a free port and a temporary database. */
export async function startDevServer(environment) {
  const serverProcess = spawn(DEV_SERVER_BINARY, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HTTP_ADDRESS: 'localhost:0',
      PUBLIC_BASE_URL: '',
      GTFS_DIRECTORY: '',
      DEV_TEMPORARY_DATABASE: 'true',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const url = await readApiUrl(serverProcess.stdout);

  /** Calls the API or a dev route, and returns the JSON body. A refusal throws. */
  async function sendRequest(method, pathname, { token, headers, body } = {}) {
    const response = await fetch(url + pathname, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${pathname} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    url,
    sendRequest,
    setClock: (now) => sendRequest('PUT', '/dev/clock', { body: { now } }),

    /** @param {'approve' | 'decline' | 'timeout'} outcome */
    setPaymentOutcome: (outcome) => sendRequest('PUT', '/dev/payment', { body: { outcome } }),

    async readMailedCode(email) {
      const [message] = await sendRequest('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
      return message.text.match(/\d{6}/)[0];
    },

    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}

async function readApiUrl(output) {
  for await (const line of readline.createInterface(output)) {
    const match = line.match(/API\s+(http\S+)/);
    if (match) return match[1];
  }
  throw new Error('the dev server exited before printing its address');
}
