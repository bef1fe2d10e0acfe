import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { root } from '../../scripts/support/commands.js';

/** The package test points this at an installed copy. */
export const cliPath = process.env.MARKETPLACE_CLI ?? join(root, 'dist/cli.js');

export interface RunningServer {
  url: string;
  child: ChildProcess;
  /** Everything it has printed so far. */
  output: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts the built command on loopback, by default on a free port, and waits for its address. */
export async function startServer(
  command: 'demo' | 'serve',
  settings: Record<string, string>,
): Promise<RunningServer> {
  // Only the given settings, so that a developer's own DATABASE_URL is never written to.
  const { PATH, SystemRoot } = process.env;
  const env = { PATH, SystemRoot, HOST: '127.0.0.1', PORT: '0', RATE_LIMITS: 'off', ...settings };
  const child = spawn(process.execPath, [cliPath, command], { env });
  const closed = once(child, 'close');

  let output = '';
  let url: string | undefined;
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      url ??= /http:\/\/(?:127\.0\.0\.1|localhost):\d+/.exec(output)?.[0];
      if (url) resolve();
    });
    closed.then(() => reject(new Error(`${command} did not start:\n${output}`)), reject);
  });

  return {
    url: url!,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
