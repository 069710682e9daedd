import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startDevBackend } from '../../dev/devBackend.js';
import { testSettings } from '../support/server.js';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Resolves to the API's URL. */
async function startProductionEntry(settings: Record<string, string> = {}) {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { ...testSettings, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');
  onTestFinished(async () => {
    childProcess.kill();
    await exitEvent;
  });
  for await (const line of createInterface(childProcess.stdout)) {
    if (line.includes('"Listening"')) {
      return `http://127.0.0.1:${JSON.parse(line).port}`;
    }
  }
  throw new Error('src/main.ts exited before it was listening');
}

async function getAllowedOrigin(apiUrl: string) {
  const headers = { origin: 'http://localhost:8081' };
  const response = await fetch(`${apiUrl}/api/health`, { headers });
  return response.headers.get('access-control-allow-origin');
}

describe('the production entry', () => {
  it('sends no CORS header', async () => {
    expect(await getAllowedOrigin(await startProductionEntry())).toBeNull();
  });

  it("serves no console page on the API's port", async () => {
    const response = await fetch(await startProductionEntry());

    expect(response.status).toBe(404);
  });

  it('does not listen on DEV_CONSOLE_PORT', async () => {
    const consolePort = await findFreePort();
    await startProductionEntry({ DEV_CONSOLE_PORT: String(consolePort) });

    const request = fetch(`http://127.0.0.1:${consolePort}`);

    await expect(request).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  });
});

describe('the dev entry', () => {
  it("allows the browser preview's origin", async () => {
    const backend = await startDevBackend({ ...testSettings, DEV_CONSOLE_PORT: '0' });
    onTestFinished(() => backend.close());

    expect(await getAllowedOrigin(backend.apiUrl)).toBe('*');
  });

  it('stops with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const env = { DATABASE_URL: `postgres://user@127.0.0.1:${await findFreePort()}/fieldhop` };

    const result = spawnSync(process.execPath, ['--import', 'tsx', 'dev/createDatabase.ts'], {
      env,
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
    });
  });
});
