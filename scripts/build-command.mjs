// Bundles the `stitch` command with the engine. That takes a fraction of the time of loading its TypeScript.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { build } from 'esbuild';

const COMMAND = 'build/command/stitch.mjs';

const { outputFiles } = await build({
  entryPoints: ['cli/main.ts'],
  bundle: true,
  write: false,
  format: 'esm',
  // The same builds of the libraries as the app gets: fontkit's build for Node reads data files from its own folder.
  platform: 'browser',
  external: ['node:*', 'canvaskit-wasm', 'onnxruntime-web', 'commander'],
  banner: { js: '#!/usr/bin/env node' },
});

// Renamed into place, because several commands may start at once.
const partial = `${COMMAND}.${process.pid}`;
mkdirSync('build/command', { recursive: true });
writeFileSync(partial, outputFiles[0].contents, { mode: 0o755 });
renameSync(partial, COMMAND);
