import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const rootDir = fileURLToPath(new URL('..', import.meta.url));

// Packages that ship ES modules or JSX, which Babel has to transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@rnmapbox',
  '@rnw-community',
  '@shopify',
  'react-error-boundary',
  'standard-navigation',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.js'],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The react-native export condition selects the browser build of axios, which cannot open sockets under Node.
      '^axios$': require.resolve('axios'),
      // Metro bundles this entry too. The worklets of the CommonJS build would capture whole modules.
      '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/support/mockNativeModules.js',
    ],
  };
}

export default {
  rootDir,
  // The first launch of the app waits for Babel to transform it.
  testTimeout: 240_000,
  maxWorkers: Number(process.env.TEST_WORKERS ?? 2),
  projects: ['ios', 'android'].map(createProject),
};
