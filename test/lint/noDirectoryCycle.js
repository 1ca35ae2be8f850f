import { dirname, relative, resolve } from 'node:path';

/** Maps each linted file to the directories that it imports. A cycle is reported where its last edge is read. */
const importedDirectoriesByFile = new Map();

function listImportedDirectories(directory) {
  return [...importedDirectoriesByFile].flatMap(([file, imported]) =>
    dirname(file) === directory ? [...imported] : [],
  );
}

/** Returns the directories on an import path from `start` to `end`, or undefined without one. */
function findImportPath(start, end) {
  const paths = new Map([[start, [start]]]);
  for (const [directory, path] of paths) {
    if (directory === end) return path;
    for (const next of listImportedDirectories(directory)) {
      if (!paths.has(next)) paths.set(next, [...path, next]);
    }
  }
}

/** An ESLint rule: no two directories import each other, directly or through others, at any depth. */
export const noDirectoryCycle = {
  meta: { messages: { cycle: 'This import closes a cycle of directories: {{path}}.' } },
  create(context) {
    const directory = dirname(context.filename);
    const importedDirectories = new Set();
    importedDirectoriesByFile.set(context.filename, importedDirectories);

    return {
      ':matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration)[source.value=/^\\./]'(node) {
        const target = dirname(resolve(directory, node.source.value));
        if (target === directory) return;
        const isNewEdge = !listImportedDirectories(directory).includes(target);
        importedDirectories.add(target);
        const cycle = isNewEdge && findImportPath(target, directory);
        if (!cycle) return;
        const path = [directory, ...cycle].map((entry) => relative(context.cwd, entry)).join(' → ');
        context.report({ node, messageId: 'cycle', data: { path } });
      },
    };
  },
};
