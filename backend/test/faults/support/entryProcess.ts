import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { vi } from 'vitest';

const STARTUP_TIMEOUT_MS = 50_000;

/** Runs a production entry. `exitCode` resolves once its output is complete. */
export function spawnEntry(entryPath: string, settings: Record<string, string>) {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], { env: settings });
  const exitCode = once(childProcess, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  return {
    exitCode,
    /** stdout and stderr. */
    getOutput: () => output,
    isRunning: () => childProcess.exitCode === null && childProcess.signalCode === null,
    stop(signal: NodeJS.Signals) {
      childProcess.kill(signal);
      return exitCode;
    },
  };
}

export async function startBackendProcess(settings: Record<string, string>) {
  const entry = spawnEntry('src/main.ts', settings);
  const findPort = () => entry.getOutput().match(/"Listening","port":(\d+),/)?.[1];
  try {
    await vi.waitUntil(() => findPort() ?? !entry.isRunning(), STARTUP_TIMEOUT_MS);
  } catch (error) {
    await entry.stop('SIGKILL');
    throw error;
  }
  if (!entry.isRunning()) {
    throw new Error(`src/main.ts exited before it was listening:\n${entry.getOutput()}`);
  }
  return { ...entry, url: `http://127.0.0.1:${findPort()}` };
}
