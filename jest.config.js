const APP_ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'd3-[^/]*',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];
const SERVER_ESM_PACKAGES = ['cookie', 'd3-[^/]*', 'internmap', 'jose', 'uuid'];

function ignoreAllExcept(packages) {
  return [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')})/)`];
}

module.exports = {
  testTimeout: 60_000,
  // Each server test file loads the whole server, which its worker never frees.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/__tests__/**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: ['<rootDir>/test/reactNativeSetup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: ignoreAllExcept(APP_ESM_PACKAGES),
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/__tests__/**/*.test.ts',
        '<rootDir>/test/**/*.test.ts',
      ],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ignoreAllExcept(SERVER_ESM_PACKAGES),
    },
  ],
};
