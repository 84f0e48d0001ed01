jest.mock('nativewind/metro', () => ({ withNativeWind: config => config }));

function loadMetroConfig(apiUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, SIDETOWEL_API_URL: apiUrl });
  return jest.requireActual('./metro.config');
}

function startBuild({ apiUrl, dev }) {
  return loadMetroConfig(apiUrl).transformer.getTransformOptions(['index.js'], { dev });
}

test.each([undefined, 'http://sidetowel.example', 'sidetowel.example', 'https://'])(
  'a release build fails when SIDETOWEL_API_URL is %s',
  async apiUrl => {
    await expect(startBuild({ apiUrl, dev: false })).rejects.toThrow('SIDETOWEL_API_URL');
  },
);

test('a release build accepts an https URL', async () => {
  const options = await startBuild({ apiUrl: 'https://sidetowel.example/api/', dev: false });
  expect(options).toHaveProperty('transform');
});

test('a debug build needs no URL', async () => {
  expect(await startBuild({ apiUrl: undefined, dev: true })).toHaveProperty('transform');
});

test('builds for different servers do not share a cache', () => {
  expect(loadMetroConfig('https://a.example').cacheVersion).not.toBe(
    loadMetroConfig('https://b.example').cacheVersion,
  );
});
