import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { checkUnusedParts } from '../../metro/checkUnusedParts';

const root = mkdtempSync(join(tmpdir(), 'marketplace-bundle-'));
afterAll(() => rmSync(root, { recursive: true }));

const library = {
  fade: 'export class Fade {}; export const fadeTime = 1;',
  slide: 'export default function slide() {}',
  extras: "export * from './fade';",
  index: `export * from './extras'; export { default as Slide } from './slide';
    export const kept = 1;`,
  wrapped: "import * as all from './index'; export { all };",
};
const part = { folder: 'library', imports: ['./extras', './slide'] };

/** Checks a bundle of the library and this app. */
function check(app: string, entry: object = part, files: object = {}) {
  const pathOf = (name: string) =>
    join(root, name === 'app' ? 'app.js' : `node_modules/library/${name}.js`);
  const modules = Object.entries({ ...library, ...files, app }).map(([file, source]) => {
    const path = pathOf(file);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, source);
    const dependencies = [...source.matchAll(/'((?:\.|library)\/(\w+))'/g)].map(
      ([, name, target]) => ({ absolutePath: pathOf(target!), data: { name } }),
    );
    return { path, dependencies };
  });
  return () => checkUnusedParts([entry], modules);
}

test.each([
  ['Fade', "import { Fade } from 'library/index'; new Fade();"],
  ['Slide', "import { Slide as Moving } from 'library/index'; export const one = <Moving />;"],
  ['Fade', "import * as all from 'library/index'; export const one = <all.Fade />;"],
  ['fadeTime', "import { all } from 'library/wrapped'; all['fadeTime'];"],
  ['Fade', "const { Fade } = require('library/index');"],
  ['Slide', "var all = interop(require('library/index')); all.Slide();"],
  ['Fade', "let all; try { all = require('library/index'); } catch {} all?.Fade;"],
  ['Fade', "(await import('library/index')).Fade; export {};"],
])('the build fails on a use of the emptied %s: %s', (name, app) => {
  expect(check(app)).toThrow(`app.js:1 uses ${name} from`);
});

test('the rest of the library may be used, and the same names elsewhere', () => {
  const app = "import { all } from 'library/wrapped'; const own = { Fade: all.kept }; own.Fade;";
  expect(check(app)).not.toThrow();
});

test('a use inside the library passes only under the condition that the entry names', () => {
  const guarded = { ...part, usedOnlyIf: 'IS_WEB' };
  const using = (code: string) => ({ view: `import slide from './slide'; ${code}` });
  expect(check('', guarded, using('if (IS_WEB && a) slide(); IS_WEB && slide();'))).not.toThrow();
  for (const code of ['if (IS_WEB || a) slide();', 'if (IS_WEB) a(); else slide();', 'slide();']) {
    expect(check('', guarded, using(code))).toThrow('view.js:1 uses default');
  }
});

test('an entry that empties nothing fails the build', () => {
  expect(check('', { ...part, imports: ['./renamed'] })).toThrow(
    'nothing in library imports ./renamed',
  );
});
