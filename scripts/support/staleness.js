import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { root } from './commands.js';

const stamps = join(root, 'node_modules/.cache/stamps');
const notAnInput = /^(node_modules|dist|ios|android|test|\..*|.*\.tsbuildinfo)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !notAnInput.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Does the work unless its output was last made from inputs with this very content.
 * @param {{ name: string, inputs: string[], output: string }} step
 * @param {() => void | Promise<void>} work
 */
export async function whenStale({ name, inputs, output }, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  const digest = hash.digest('hex');
  const stamp = join(stamps, name);
  const isMade = existsSync(join(root, output)) && existsSync(stamp);
  if (isMade && readFileSync(stamp, 'utf8') === digest) return;

  await rm(stamp, { force: true });
  await work();
  mkdirSync(stamps, { recursive: true });
  writeFileSync(stamp, digest);
}
