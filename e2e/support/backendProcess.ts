import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');

/** What backend/dev/e2eMain.ts reports once it is listening. */
export interface BackendSettings {
  apiUrl: string;
  consoleUrl: string;
  databaseUrl: string;
  customerApiKey: string;
  backOfficeApiKey: string;
}

interface BackendProcess {
  settings: BackendSettings;
  /** Resolves when the process has dropped its database and exited. */
  stop(): Promise<void>;
}

export async function startBackendProcess(timeZone: string): Promise<BackendProcess> {
  const childProcess = fork('dev/e2eMain.ts', {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
    execArgv: ['--import', 'tsx'],
  });
  const exitEvent = once(childProcess, 'exit');
  const settings = await new Promise<BackendSettings>((resolve, reject) => {
    childProcess.once('message', resolve);
    childProcess.once('exit', (exitCode) => {
      reject(new Error(`The backend exited with code ${exitCode} during startup`));
    });
  });
  return {
    settings,
    async stop() {
      childProcess.kill();
      await exitEvent;
    },
  };
}
