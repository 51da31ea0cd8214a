import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

export interface PreviewOptions {
  mode: 'development' | 'production';
  /** Without one, calls to the server fail as they would offline. */
  apiUrl?: string;
  port?: number;
}

// Each library's own build for the web comes first.
const EXTENSIONS = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.tsx', '.ts', '.jsx', '.json'].map(
    extension => platform + extension,
  ),
);

/** Reanimated needs its Babel plugin to find what each animation depends on. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: async (code, filename) => {
    if (
      filename.includes('node_modules') ||
      !code.includes('useAnimatedStyle')
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
});

const noServer = (): Plugin => ({
  name: 'no-server',
  configureServer: ({ middlewares }) => {
    middlewares.use('/api', request => request.destroy());
  },
});

export const previewConfig = ({
  mode,
  apiUrl,
  port = 0,
}: PreviewOptions): InlineConfig => {
  const define = {
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
    __DEV__: String(mode === 'development'),
  };
  const listening = {
    host: '127.0.0.1',
    port,
    proxy: apiUrl
      ? {
          '/api': {
            target: apiUrl,
            rewrite: (path: string) => path.replace(/^\/api/, ''),
          },
        }
      : undefined,
  };
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'error',
    define,
    plugins: [worklets(), !apiUrl && noServer()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: { outDir: join(__dirname, 'dist') },
    server: listening,
    preview: listening,
  };
};
