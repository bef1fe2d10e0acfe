import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { announce, fail, root, run } from './commands.js';
import { whenStale } from './staleness.js';

const dist = join(root, 'dist');
const sharedInputs = ['package-lock.json', 'tsconfig.base.json', 'contract', 'scripts/support'];

/**
 * @param {string} source
 * @param {string} folder
 */
async function replaceInDist(source, folder) {
  await rm(join(dist, folder), { recursive: true, force: true });
  if (!existsSync(join(root, source))) return;
  await cp(join(root, source), join(dist, folder), { recursive: true });
}

/**
 * Puts a web build in place, with brotli and gzip copies that the server sends as they are.
 * @param {string} source
 * @param {string} folder
 */
async function publish(source, folder) {
  await replaceInDist(source, folder);
  const names = await readdir(join(dist, folder), { recursive: true });
  const compressing = names
    .filter((name) => /\.(html|js|css|json|svg|ttf|otf)$/.test(name))
    .map(async (name) => {
      const path = join(dist, folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    });
  await Promise.all(compressing);
}

async function buildServer() {
  const { build } = await import('esbuild');
  const manifest = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));
  await replaceInDist('server/migrations', 'migrations');
  await replaceInDist('server/assets', 'assets');
  for (const name of await readdir(dist)) {
    if (/\.js(\.map)?$/.test(name)) await rm(join(dist, name));
  }
  await build({
    absWorkingDir: root,
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: dist,
    bundle: true,
    // A command loads only its own chunks, so `serve` never loads the demo.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}

async function buildWebApp() {
  run('npm run export:web --workspace mobile');
  await publish('mobile/dist/web', 'web');
}

async function buildBackOffice() {
  run('npm run build --workspace backoffice');
  await publish('backoffice/dist', 'admin');
}

const parts = [
  { name: 'server', title: 'server', source: 'server', output: 'cli.js', build: buildServer },
  { name: 'web', title: 'web app', source: 'mobile', output: 'web', build: buildWebApp },
  {
    name: 'admin',
    title: 'back office',
    source: 'backoffice',
    output: 'admin',
    build: buildBackOffice,
  },
];

/**
 * Builds the named parts into dist/, or all of them, where their inputs have changed.
 * @param {string[]} names
 */
export async function buildParts(names = []) {
  const known = parts.map((part) => part.name);
  if (names.some((name) => !known.includes(name))) fail(`The parts are: ${known.join(', ')}.`);

  for (const { name, title, source, output, build } of parts) {
    if (names.length > 0 && !names.includes(name)) continue;
    const step = { name, inputs: [source, ...sharedInputs], output: join('dist', output) };
    await whenStale(step, async () => {
      announce(`Building the ${title}`);
      await build();
    });
  }
}
