import { openSaliencyModel, type SaliencyModel } from '@embroidery/engine/lib';
import * as runtime from 'onnxruntime-web/wasm';

async function gunzip(packed: Blob): Promise<Uint8Array> {
  const stream = packed.stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

/** Starts the model in a browser. `load` gives each of its two files, gzipped. */
export async function openModel(load: (name: 'runtime' | 'model') => Promise<Blob>): Promise<SaliencyModel> {
  const [wasm, onnx] = await Promise.all([load('runtime').then(gunzip), load('model').then(gunzip)]);
  runtime.env.wasm.wasmBinary = wasm;
  runtime.env.wasm.numThreads = 1;
  return openSaliencyModel(runtime, onnx);
}
