const { exportedNames, followNames, isGuardedBy } = require('./moduleSyntax');
const { findUnusedPart } = require('./unusedParts');

/**
 * Throws if the bundle uses an export of an emptied module, or if an entry empties nothing.
 * `modules` are those of Metro's graph.
 */
function checkUnusedParts(parts, modules) {
  const imports = modules.flatMap(({ path, dependencies }) =>
    [...dependencies.values()].map(({ absolutePath, data }) => ({
      importer: path,
      name: data.name,
      target: absolutePath,
    })),
  );
  const faults = new Set();
  const missingByFile = new Map();
  const changedFiles = new Set();

  function follow({ importer, name }, missing, part) {
    const { uses, passedOn } = followNames(importer, name, { missing, isEmptied: Boolean(part) });
    for (const { used, path } of uses) {
      if (part?.usedOnlyIf && isGuardedBy(part.usedOnlyIf, path)) continue;
      faults.add(`${importer}:${path.node.loc.start.line} uses ${used} from ${name}`);
    }
    const known = missingByFile.get(importer) ?? new Set();
    if ([...passedOn].every((one) => known.has(one))) return;
    missingByFile.set(importer, new Set([...known, ...passedOn]));
    changedFiles.add(importer);
  }

  for (const part of parts) {
    const emptied = imports.filter(({ importer, name }) => findUnusedPart([part], importer, name));
    for (const one of emptied) {
      follow(one, new Set(exportedNames(one.importer, one.name)), part);
    }
    for (const name of part.imports) {
      if (!emptied.some((one) => one.name === name)) {
        faults.add(`nothing in ${part.folder} imports ${name}`);
      }
    }
  }

  // The loop also visits the files that it adds.
  for (const file of changedFiles) {
    changedFiles.delete(file);
    for (const one of imports) if (one.target === file) follow(one, missingByFile.get(file));
  }

  if (faults.size > 0) {
    throw new Error(['Correct the list in metro/unusedParts.js:', ...faults].join('\n  '));
  }
}

module.exports = { checkUnusedParts };
