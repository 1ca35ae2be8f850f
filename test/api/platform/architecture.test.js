import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linter } from 'eslint';
import { errors } from '../../../server/modules.js';
import { noDirectoryCycle } from '../../lint/noDirectoryCycle.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../../server', import.meta.url));

const sourceFiles = readdirSync(SERVER_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
  .map((path) => ({ path, source: readFileSync(join(SERVER_DIRECTORY, path), 'utf8') }));

/** Returns `{ path, name }` for each match of `pattern`, whose first group is the name. */
function findNames(pattern) {
  return sourceFiles.flatMap(({ path, source }) =>
    [...source.matchAll(pattern)].map(([, name]) => ({ path, name })),
  );
}

test('each table is written by one module', () => {
  const modulesByTable = {};
  for (const { path, name } of findNames(/(?:INSERT INTO|UPDATE|DELETE FROM) ([a-z_.]+)/g)) {
    (modulesByTable[name] ??= new Set()).add(path.split(sep)[0]);
  }
  expect(modulesByTable.orders).toEqual(new Set(['orders']));
  expect(Object.entries(modulesByTable).filter(([, modules]) => modules.size > 1)).toEqual([]);
});

test('a module defines every error code that is thrown', () => {
  const thrownCodes = findNames(/new ApiError\(\s*'(\w+)'/g);
  expect(thrownCodes.length).toBeGreaterThan(0);
  expect(thrownCodes.filter(({ name }) => !errors[name])).toEqual([]);
});

test("only getClientAddress reads a request's IP address", () => {
  expect(new Set(findNames(/\b(request|req)\.ip\b/g).map(({ path }) => path))).toEqual(
    new Set([join('platform', 'http', 'clientAddress.js')]),
  );
});

test('the lint rule reports a cycle of directories whose files form none', () => {
  const config = {
    plugins: { local: { rules: { 'no-directory-cycle': noDirectoryCycle } } },
    rules: { 'local/no-directory-cycle': 'error' },
  };
  const lintImport = (filename, specifier) =>
    new Linter()
      .verify(`import '${specifier}';`, config, join(process.cwd(), filename))
      .map(({ message }) => message);

  expect(lintImport('a/first.js', '../b/second.js')).toEqual([]);
  expect(lintImport('b/first.js', '../c/second.js')).toEqual([]);
  expect(lintImport('c/first.js', '../a/second.js')).toEqual([
    'This import closes a cycle of directories: c → a → b → c.',
  ]);
});
