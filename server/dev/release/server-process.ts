import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { rootCertificates } from 'node:tls';
import packageFile from '../../package.json' with { type: 'json' };
import type { Environment } from '../../src/config/parse-settings.ts';
import { devSettings } from '../dev-dependencies.ts';

const POLL_INTERVAL_MS = 50;
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

export interface ServerProcess {
  url: string;
  processId: number;
  /** Resolves when the process has ended. */
  sendSignal(signal: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

/** The server parses these files at start-up. They verify no purchase. */
async function writeStoreFiles(releaseDirectory: string): Promise<Environment> {
  const certificatePath = join(releaseDirectory, `${randomUUID()}.pem`);
  const keyPath = join(releaseDirectory, `${randomUUID()}.json`);
  await writeFile(certificatePath, rootCertificates.slice(0, 1));
  await writeFile(keyPath, JSON.stringify({ client_email: 'play@handa.test', private_key: '' }));
  return {
    APP_STORE_ROOT_CERTIFICATE_FILE: certificatePath,
    PLAY_SERVICE_ACCOUNT_KEY_FILE: keyPath,
  };
}

/** Runs the `start` script of a release on a free loopback port, logging to a file in the release. */
export async function startServerProcess(
  releaseDirectory: string,
  settings: Environment,
): Promise<ServerProcess> {
  const storeSettings = await writeStoreFiles(releaseDirectory);
  const logPath = join(releaseDirectory, `${randomUUID()}.log`);
  const logFile = await open(logPath, 'w');
  // With `exec`, signals reach the server instead of a shell or npm.
  const child = spawn(`exec ${packageFile.scripts.start}`, {
    shell: true,
    cwd: releaseDirectory,
    env: {
      PATH: process.env.PATH,
      ...devSettings,
      ...storeSettings,
      PORT: '0',
      LOG_LEVEL: 'info',
      ...settings,
    },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  async function sendSignal(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  while (child.pid && child.exitCode === null && child.signalCode === null) {
    const url = (await readFile(logPath, 'utf8')).match(LISTENING_PATTERN)?.[1];
    if (url) return { url, processId: child.pid, sendSignal };
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited before listening:\n${await readFile(logPath, 'utf8')}`);
}
