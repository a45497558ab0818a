import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import type { Environment } from '@luumo/server/settings';

import { findFreePort } from './ports';
import { waitUntil } from './waitUntil';

export interface ServerProcess {
  url: string;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Linux only. */
  getPeakMemoryMegabytes(): number;
  /** Resolves to the exit code, or to null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`, { method: 'HEAD' }).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Starts a server on loopback, and resolves once it answers on /health. */
export async function startServerProcess(
  command: string,
  commandArguments: string[],
  environment: Environment,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(command, commandArguments, {
    env: { PATH: process.env.PATH, PUBLIC_URL: url, ...environment, HOST: '127.0.0.1', PORT: port },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  let hasExited = false;
  const exit = once(child, 'close').then(() => (hasExited = true));

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  await waitUntil(`${url} is healthy`, () => hasExited || isHealthy(url)).catch(() =>
    stop('SIGKILL'),
  );
  if (hasExited) throw new Error(`The server exited with code ${child.exitCode}:\n${output}`);

  return {
    url,
    getOutput: () => output,
    getPeakMemoryMegabytes() {
      const status = readFileSync(`/proc/${child.pid}/status`, 'utf8');
      return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
    },
    stop,
  };
}
