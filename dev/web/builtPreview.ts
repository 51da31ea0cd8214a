import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import { previewConfig, type PreviewOptions } from './viteConfig';

/** Builds the preview and serves it on a free port. */
export const serveBuiltPreview = async (
  options: PreviewOptions,
  overrides: InlineConfig = {},
) => {
  // Vite copies its own functions into a build, so it must load untranspiled.
  const { build, mergeConfig, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'monthcast-preview-'));
  const config = mergeConfig(previewConfig(options), {
    ...overrides,
    build: { outDir },
  });
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    close: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
};
