import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

// Libraries ship their own `.web` files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Metro runs the worklets Babel plugin over everything; Vite runs no Babel by itself. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?(\?|$)/,
          exclude: /node_modules\/(?!react-native-(gesture-handler|reanimated)\/)/,
        },
        code: /worklet|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, id) {
        const filename = id.replace(/\?.*/, '');
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [createWorkletsPlugin(), react({ jsxImportSource: 'nativewind' })],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    conditions: ['@sidetowel/source', 'module', 'browser', 'development|production'],
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  css: { postcss: { plugins: [tailwind(resolvePath('../../tailwind.config.ts'))] } },
  optimizeDeps: {
    rolldownOptions: { plugins: [createWorkletsPlugin()], resolve: { extensions }, moduleTypes },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: resolvePath('../../out/web'),
    emptyOutDir: true,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')], moduleTypes },
  },
}));
