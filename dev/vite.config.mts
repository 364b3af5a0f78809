import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;
const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|sortables)|@gorhom\/bottom-sheet)\//;

/** Applies the worklets Babel plugin to application source and to WORKLET_PACKAGE_PATTERN. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const isScript = /\.[jt]sx?$/.test(id) && !id.startsWith('\0');
      const isOtherPackage = id.includes('node_modules') && !WORKLET_PACKAGE_PATTERN.test(id);
      if (!isScript || isOtherPackage) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
        },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  server: { host: '127.0.0.1' },
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../artifacts/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes },
  },
}));
