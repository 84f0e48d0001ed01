const swcOptions = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
  },
};

/** Jest loads CommonJS, so these packages, which ship ES modules, are transformed as well. */
const createTransformIgnorePatterns = packageNames => [
  `node_modules/(?!(${packageNames.join('|')})/)`,
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(server|shared)/dist/', '<rootDir>/out/'],
  moduleNameMapper: {
    '^@sidetowel/shared$': '<rootDir>/shared/src',
    '^@sidetowel/server/(.*)$': '<rootDir>/server/src/$1',
    '^file-type$': require.resolve('file-type'),
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[tj]s$': ['@swc/jest', swcOptions] },
      transformIgnorePatterns: createTransformIgnorePatterns([
        '@nestjs',
        'file-type',
        'strtok3',
        'token-types',
        '@tokenizer',
        '@borewit',
        'uint8array-extras',
        'uuid',
      ]),
    },
    {
      ...commonOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        './test/support/react-native-setup.js',
      ],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: createTransformIgnorePatterns([
        '@?react-native[^/]*',
        '@react-navigation',
        '@shopify/flash-list',
        'lucide-react-native',
        'nativewind',
        '@reduxjs',
        'react-redux',
        'immer',
        'uuid',
      ]),
    },
  ],
};
