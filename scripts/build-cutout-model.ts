// Writes the models for the command, and packs them with their runtime for the phone's hidden page and the web's worker.
import { gzipSync } from 'node:zlib';
import { modelFiles, packageFile } from './cutout-model/model-files';
import { bundle, hiddenPage, writeBuilt } from './hidden-page';

const models = modelFiles();
for (const [name, onnx] of Object.entries(models)) writeBuilt(`build/command/models/${name}.onnx`, Buffer.from(onnx));

const runtime = packageFile('onnxruntime-web/ort-wasm-simd-threaded.wasm');
const packed = Object.fromEntries(Object.entries({ runtime, ...models }).map(([name, file]) => [name, gzipSync(file)]));

const worker = Buffer.from(bundle('scripts/cutout-model/page-worker.ts', 'iife'));
const page = hiddenPage(bundle('scripts/cutout-model/page.ts', 'esm'), { worker, ...packed });
writeBuilt('assets/generated/cutout-model.html', page);

writeBuilt('public/cutout-model/worker.js', bundle('scripts/cutout-model/worker.ts', 'esm'));
for (const [name, bytes] of Object.entries(packed)) writeBuilt(`public/cutout-model/${name}.bin`, bytes);
