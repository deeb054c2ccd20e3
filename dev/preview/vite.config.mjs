import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { folderWithFootage } from './make-footage.mjs';

// UI libraries keep their own web builds in such files. No file of ours has a web twin.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_LIBRARIES = /react-native-(reanimated|worklets|gesture-handler)|bottom-sheet/;

/** The Babel step that Metro runs on the phone's code too. */
const worklets = {
  name: 'worklets',
  transform(code, id) {
    const [filename] = id.split('?');
    if (filename.includes('/.vite/')) return null;
    if (!/\.(js|tsx?)$/.test(filename) || !WORKLET_LIBRARIES.test(filename + code)) return null;
    return transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    define,
    plugins: [worklets],
    publicDir: folderWithFootage(),
    // This workspace installs react-native-web under the name react-native, as the renderer.
    resolve: { dedupe: ['react-native'], extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define }, plugins: [worklets] },
    },
    oxc: { jsx: { runtime: 'automatic' } },
    server: { host: '127.0.0.1', strictPort: true },
    build: { minify: false, reportCompressedSize: false },
  };
});
