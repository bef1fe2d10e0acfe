const { readFileSync, statSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { parseSync, traverse, types } = require('@babel/core');

function parse(file) {
  const plugins = { ts: ['typescript'], tsx: ['typescript', 'jsx'] }[file.split('.').at(-1)];
  return parseSync(readFileSync(file, 'utf8'), {
    babelrc: false,
    configFile: false,
    sourceType: 'unambiguous',
    parserOpts: { plugins: plugins ?? ['flow', 'jsx'] },
  });
}

const nameOf = (node) => node.name ?? node.value;
const isType = (node) => node.importKind === 'type' || node.exportKind === 'type';

/** The names that a relative import offers. */
function exportedNames(importer, name) {
  const file = ['', '.ts', '.tsx', '.js', '/index.ts', '/index.js']
    .map((ending) => join(dirname(importer), name + ending))
    .find((path) => statSync(path, { throwIfNoEntry: false })?.isFile());
  return parse(file).program.body.flatMap((node) => {
    if (!types.isExportDeclaration(node) || isType(node)) return [];
    if (types.isExportDefaultDeclaration(node)) return ['default'];
    if (types.isExportAllDeclaration(node)) return exportedNames(file, node.source.value);
    return [
      ...node.specifiers.map(({ exported }) => nameOf(exported)),
      ...Object.keys(types.getOuterBindingIdentifiers(node)),
    ];
  });
}

/** The names read from a value: `a` and `b` of `value.a.b`, or of `const { a, b } = value`. */
function membersRead({ parentPath, key }) {
  const { node } = parentPath;
  if (key === 'object') return [nameOf(node.property), ...membersRead(parentPath)];
  if (key !== 'init' || !types.isObjectPattern(node.id)) return [];
  return node.id.properties.flatMap((property) => (property.key ? nameOf(property.key) : []));
}

/**
 * What `file` does with the `missing` exports of the module that it imports as `name`: where it
 * uses one, and under which names it passes them on to its own importers.
 */
function followNames(file, name, { missing, isEmptied }) {
  const uses = [];
  const passedOn = new Set();
  // Whatever is passed on may be a namespace, such as zod's `z`, that holds the missing names.
  const passOnAll = () => missing.forEach((one) => one === 'default' || passedOn.add(one));

  function followValue(path, imported) {
    if (path.parentPath.isExportSpecifier() || path.parentPath.isExportDefaultDeclaration()) {
      if (missing.has(imported)) passedOn.add(nameOf(path.parent.exported ?? { name: 'default' }));
      else passOnAll();
      return;
    }
    const used = [imported, ...membersRead(path)].find((one) => missing.has(one));
    if (used) uses.push({ used, path });
  }

  function followVariable({ scope }, identifier, imported) {
    for (const path of scope.getBinding(identifier.name)?.referencePaths ?? []) {
      followValue(path, imported);
    }
  }

  traverse(parse(file), {
    'ImportDeclaration|ExportNamedDeclaration|ExportAllDeclaration'(path) {
      if (path.node.source?.value !== name || isType(path.node)) return;
      if (path.isExportAllDeclaration()) return passOnAll();
      for (const specifier of path.node.specifiers.filter((one) => !isType(one))) {
        const { local, imported, exported } = specifier;
        if (types.isImportDefaultSpecifier(specifier)) followVariable(path, local, 'default');
        else if (!exported) followVariable(path, local, imported && nameOf(imported));
        else if (local ? missing.has(local.name) : isEmptied) passedOn.add(nameOf(exported));
        else passOnAll();
      }
    },
    CallExpression(path) {
      const { callee, arguments: args } = path.node;
      if (args[0]?.value !== name || !(callee.name === 'require' || types.isImport(callee))) return;
      // Compilers wrap the call, as in `__importStar(require('…'))`, and an `import()` is awaited.
      const value = path.find((one) => !one.inList && !one.parentPath.isAwaitExpression());
      const holder = value.parent.id ?? value.parent.left;
      if (types.isIdentifier(holder)) followVariable(value, holder);
      else followValue(value);
    },
  });
  return { uses, passedOn };
}

/** Whether the code at `path` runs only if the variable `condition` is true. */
function isGuardedBy(condition, path) {
  const requires = (test) =>
    types.isIdentifier(test, { name: condition }) ||
    (test.operator === '&&' && (requires(test.left) || requires(test.right)));
  const guard = path.find(
    ({ key, parent }) =>
      (key === 'consequent' && requires(parent.test)) ||
      (key === 'right' && parent.operator === '&&' && requires(parent.left)),
  );
  return guard !== null;
}

module.exports = { exportedNames, followNames, isGuardedBy };
