// Writes the models for the command, and packs them with their runtime for the phone's hidden page and the web's worker.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { modelFiles, packageFile } from './cutout-model/model-files';

const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [fromHere(`cutout-model/${entry}`)],
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2020',
    write: false,
  });
  return outputFiles[0].text;
}

/** Its policy allows its one script and nothing else: no request of any kind can leave it. */
function page(script: string, files: Record<string, Buffer>): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; base-uri 'none'; form-action 'none'; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`;
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    ...Object.entries(files).map(
      ([name, bytes]) => `<script type="text/plain" id="${name}">${bytes.toString('base64')}</script>`,
    ),
    `<script type="module">${script}</script>`,
  ].join('\n');
}

function write(path: string, content: string | Uint8Array): void {
  const target = fromHere(`../${path}`);
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(target, content);
}

const models = Object.entries(modelFiles());
for (const [name, onnx] of models) write(`build/command/models/${name}.onnx`, onnx);

const runtime = packageFile('onnxruntime-web/ort-wasm-simd-threaded.wasm');
const files = Object.fromEntries(
  [['runtime', runtime] as const, ...models].map(([name, bytes]) => [name, gzipSync(bytes)]),
);
write('assets/generated/cutout-model.html', page(bundle('page.ts'), files));
write('public/cutout-model/worker.js', bundle('worker.ts'));
for (const [name, bytes] of Object.entries(files)) write(`public/cutout-model/${name}.bin`, bytes);
