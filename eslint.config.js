import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { noDirectoryCycle } from './test/lint/noDirectoryCycle.js';
import { HERMES_RESTRICTIONS, PHONE_GLOBALS, SCREEN_RESTRICTIONS } from './test/lint/phoneRestrictions.js';

const MODULES = ['platform', 'accounts', 'shop', 'catalogue', 'orders', 'payments', 'sales'];
const APP_LAYERS = [
  'theme',
  'services',
  'stores',
  'api',
  'hooks',
  'components',
  'purchase',
  'screens',
  'navigation',
];

/** Lets each of `directories` in `root` import only those before it, and none of the files directly in `root`. */
function createOrderZones(root, directories) {
  return directories.map((directory, index) => ({
    target: `./${root}/${directory}`,
    from: `./${root}`,
    except: [...directories.slice(0, index + 1), 'assets', 'node_modules'],
    message: `The import order in ${root}/ is ${directories.join(', ')}.`,
  }));
}

const IMPORT_ZONES = [
  ...createOrderZones('app', APP_LAYERS),
  ...createOrderZones('domain', MODULES),
  ...createOrderZones('server', [...MODULES, 'staff', 'providers']),
  { target: './domain', from: ['./app', './server'] },
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  { target: ['./app', './server', './domain'], from: ['./dev', './test', './bench'] },
  { target: ['./app/!(index).js', './app/!(device)/**'], from: './app/device' },
  { target: ['./server/!(index).js', './server/!(providers)/**'], from: './server/providers' },
];

const IMPORT_ORDER = {
  groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
  alphabetize: { order: 'asc', caseInsensitive: true },
  named: { import: true },
};

const ENVIRONMENT_RESTRICTION = {
  selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
  message: 'Production code must not branch on the environment. Inject a stand-in from dev/.',
};

function restrictProductionSyntax(files, restrictions) {
  return { files, rules: { 'no-restricted-syntax': ['error', ENVIRONMENT_RESTRICTION, ...restrictions] } };
}

export default [
  { ignores: ['build/', '**/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX, local: { rules: { 'no-directory-cycle': noDirectoryCycle } } },
    settings: { 'import-x/resolver-next': [createNodeResolver()], 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'local/no-directory-cycle': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'import-x/order': ['error', IMPORT_ORDER],
    },
  },
  restrictProductionSyntax(['server/**'], []),
  restrictProductionSyntax(['app/**', 'domain/**'], HERMES_RESTRICTIONS),
  restrictProductionSyntax(['app/screens/**'], [...HERMES_RESTRICTIONS, ...SCREEN_RESTRICTIONS]),
  { files: ['app/**', 'dev/index.js', 'dev/standIns/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['app/**'],
    languageOptions: { globals: PHONE_GLOBALS },
  },
  {
    files: ['app/{screens,components}/**'],
    rules: { 'no-restricted-imports': ['error', { name: 'axios', message: 'Use a hook from app/api/.' }] },
  },
  { files: ['{server,dev,test,bench}/**'], languageOptions: { globals: globals.node } },
  {
    files: ['dev/standIns/**', 'test/{e2e,screenshots}/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
    // Playwright requires an object pattern as the first parameter of a fixture.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['test/{api,app,domain,providers}/**'], languageOptions: { globals: globals.jest } },
];
