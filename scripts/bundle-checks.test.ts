import { findBundleErrors } from './bundle-checks';

test('a bundle of product code under 5 MB passes', () => {
  const sourcePaths = ['index.js', 'device/links.ts', 'node_modules/library/dev/index.js'];
  expect(findBundleErrors({ byteCount: 4_999_999, sourcePaths })).toEqual([]);
});

test('a bundle of 5 MB fails', () => {
  expect(findBundleErrors({ byteCount: 5_000_000, sourcePaths: ['index.js'] })).toEqual([
    'A release bundle must be under 5.00 MB',
  ]);
});

test.each([
  'dev/demo/logins.ts',
  'test/support/factories.ts',
  'node_modules/@notifee/react-native/dist/index.js',
])('a bundle that contains %s fails', sourcePath => {
  expect(findBundleErrors({ byteCount: 1, sourcePaths: ['index.js', sourcePath] })).toEqual([
    `A release bundle must not contain ${sourcePath}`,
  ]);
});

test('a Windows path is checked like any other', () => {
  expect(findBundleErrors({ byteCount: 1, sourcePaths: ['dev\\demo\\logins.ts'] })).toHaveLength(1);
});
