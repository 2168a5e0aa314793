// Bundles the `stitch` command with the engine. That takes a fraction of the time of loading its TypeScript.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const FOLDER = 'build/command';
/** ONNX Runtime loads these from beside its bundle. They are a tenth of its package, which is therefore not installed. */
const RUNTIME_FILES = ['ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];

const resolve = (name) => fileURLToPath(import.meta.resolve(name));

/** Each command is a bundle of its own, with only the part of the engine that it calls. */
const commandsApart = {
  name: 'commands-apart',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^\.\/\w+-command$/ }, ({ path }) => ({ path: `${path}.mjs`, external: true })),
};

const { outputFiles } = await build({
  entryPoints: [{ in: 'cli/main.ts', out: 'stitch' }, 'cli/*-command.ts'],
  bundle: true,
  plugins: [commandsApart],
  outdir: FOLDER,
  outExtension: { '.js': '.mjs' },
  write: false,
  format: 'esm',
  // The same builds of the libraries as the app gets: fontkit's build for Node reads data files from its own folder.
  platform: 'browser',
  alias: { 'onnxruntime-web': resolve('onnxruntime-web') },
  // Besides Node's own, these are the dependencies in cli/package.json.
  external: ['node:*', 'module', '@napi-rs/canvas', 'canvaskit-wasm', 'commander'],
});

/** Renamed into place, because several commands may start at once. */
function write(name, bytes, mode) {
  const partial = `${FOLDER}/${name}.${process.pid}`;
  writeFileSync(partial, bytes, { mode });
  renameSync(partial, `${FOLDER}/${name}`);
}

mkdirSync(FOLDER, { recursive: true });
for (const name of RUNTIME_FILES) write(name, readFileSync(resolve(`onnxruntime-web/${name}`)));
for (const { path, contents } of outputFiles) write(basename(path), contents, 0o755);
