import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');

/** @param {string} message */
export function announce(message) {
  console.error(`\n▸ ${message}`);
}

/**
 * Runs a command line in the project's folder and says whether it worked. Its output goes to
 * standard error, since `npm pack` prints the tarball's name on standard output.
 * @param {string} command
 * @returns {boolean}
 */
export function attempt(command) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return spawnSync(command, { cwd: root, env, shell: true, stdio: [0, 2, 2] }).status === 0;
}

/** @param {string} command */
export function run(command) {
  if (!attempt(command)) fail(`"${command}" failed.`);
}

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  console.error(`\n✗ ${message}`);
  process.exit(1);
}

/**
 * @param {string} program
 * @returns {string | undefined}
 */
export function findOnPath(program) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}
