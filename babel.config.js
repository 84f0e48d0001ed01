module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as name`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['SIDETOWEL_API_URL'] }],
  ],
};
